.neutral {
  background: var(--color-surface-muted);
  color: var(--color-text-secondary);
}

.success {
  background: var(--color-success-surface);
  color: var(--color-success);
}

.warning {
  background: var(--color-warning-surface);
  color: var(--color-warning);
}

.error {
  background: var(--color-error-surface);
  color: var(--color-error);
}
