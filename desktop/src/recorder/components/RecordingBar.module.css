.bar {
  display: flex;
  align-items: center;
  gap: var(--space-lg);
  min-height: 88px;
  padding: var(--space-md) var(--space-lg);
}

.bar > button {
  flex: none;
}

.bar.failed {
  border-color: var(--color-error);
  background: var(--color-error-surface);
  color: var(--color-error);
}

.dot {
  flex: none;
  width: 16px;
  height: 16px;
  border-radius: 50%;
  background: var(--camera-recording);
}

.elapsed {
  font: 700 28px / 34px var(--family-code);
  font-variant-numeric: tabular-nums;
}

.details {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-lg);
  min-width: 0;
}

.message {
  overflow-wrap: anywhere;
}

.message > p,
.secondary {
  font: var(--font-secondary);
}

.secondary {
  color: var(--color-text-secondary);
}
