.list {
  position: fixed;
  bottom: var(--space-xxl);
  left: var(--space-xxl);
  display: grid;
  gap: var(--space-sm);
  width: min(396px, 100vw - 2 * var(--space-xxl));
}

.card {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-sm) var(--space-lg) var(--space-lg);
  border: var(--size-border) solid var(--color-control-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
}

.text {
  display: grid;
  flex: 1;
  gap: var(--space-xs);
  overflow-wrap: anywhere;
}

.title {
  font: var(--font-label);
}

.status,
.error {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.error {
  color: var(--color-error);
}
