.vietnamese {
  font-family: var(--fallback-families);
}
