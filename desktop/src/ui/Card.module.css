.card {
  border: var(--size-border) solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
}
