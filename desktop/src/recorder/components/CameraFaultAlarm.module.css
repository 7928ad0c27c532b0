.alarm {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-md);
  padding: var(--space-xl);
  border: 2px solid var(--color-error);
  border-radius: inherit;
  background: var(--color-error-surface);
  color: var(--color-error);
  text-align: center;
}

.title {
  font: var(--font-display);
}

.message {
  max-width: 48ch;
  margin-bottom: var(--space-sm);
  color: var(--color-text-primary);
}
