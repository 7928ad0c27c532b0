.card {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: var(--space-sm);
  padding: var(--space-md) var(--space-lg);
  text-align: center;
}

.title {
  font: var(--font-row-title);
}

.qrCode,
.placeholder {
  width: clamp(128px, 50vh - 210px, 240px);
  height: auto;
  aspect-ratio: 1;
  border-radius: var(--radius-control);
}

.placeholder {
  display: grid;
  place-items: center;
  background: var(--color-surface-muted);
  color: var(--color-text-secondary);
}

.caption {
  min-height: 40px;
  color: var(--color-text-secondary);
  font: var(--font-caption);
  font-variant-numeric: tabular-nums;
}

.code {
  color: var(--color-text-primary);
  word-spacing: 3px;
}

.users {
  display: flex;
  align-items: center;
  gap: 6px;
  color: var(--color-success);
  font: var(--font-caption);
  font-weight: 700;
}
