.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  min-height: var(--control-height);
  padding: var(--space-xs) var(--space-lg);
  border: var(--size-border) solid transparent;
  border-radius: var(--radius-control);
  background: none;
  color: var(--color-text-primary);
  font: var(--font-button);
  text-decoration: none;
  cursor: pointer;
}

.button:hover {
  background: var(--color-surface-selected);
}

.button:active {
  opacity: 0.7;
}

.button:disabled {
  opacity: 0.5;
  pointer-events: none;
}

.primary,
.primary:hover {
  background: var(--color-text-primary);
  color: var(--color-text-on-primary);
}

.primary:hover {
  opacity: 0.88;
}

.secondary {
  border-color: var(--color-control-border);
  background: var(--color-surface);
}

.danger {
  color: var(--color-error);
}

.large {
  min-height: var(--size-text-field);
}

.square {
  flex: none;
  width: var(--control-height);
  padding: 0;
}
