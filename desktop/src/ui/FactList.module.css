.list {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.label {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.value {
  padding: var(--space-xxs) 0;
  font: var(--font-label);
  overflow-wrap: anywhere;
}
