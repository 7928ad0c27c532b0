.dialog {
  width: 480px;
  padding: 0;
  border: var(--size-border) solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  color: inherit;
  box-shadow: var(--shadow-floating);
}

.dialog::backdrop {
  background: var(--color-backdrop);
}

.wide {
  width: 760px;
}

.header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-md) var(--space-xs) var(--space-xl);
}

.body {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-xs) var(--space-xl) var(--space-xl);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: var(--space-sm);
  padding: 0 var(--space-xl) var(--space-xl);
}
