.form {
  display: grid;
  gap: var(--space-sm);
}
