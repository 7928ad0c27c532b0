.row {
  display: grid;
  gap: var(--space-xxs);
  padding: var(--space-sm) var(--space-lg);
  border-bottom: var(--size-border) solid var(--color-divider);
}

.summary {
  display: flex;
  align-items: start;
  justify-content: space-between;
  gap: var(--space-sm);
}

.details,
.blocked {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-sm);
  min-height: 22px;
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.blocked > p {
  width: 100%;
  color: var(--color-error);
}
