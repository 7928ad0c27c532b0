.badge {
  display: inline-flex;
  align-items: center;
  gap: var(--space-xs);
  padding: var(--space-xxs) var(--space-sm);
  border-radius: var(--radius-pill);
  font: var(--font-caption);
  font-weight: 700;
  white-space: nowrap;
}
