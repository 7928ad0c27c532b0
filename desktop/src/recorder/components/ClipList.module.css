.card {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-height: 96px;
  overflow: hidden;
}

.list {
  flex: 1;
  overflow-y: auto;
  scrollbar-width: thin;
}

.footer {
  padding: var(--space-sm) var(--space-lg);
  background: var(--color-surface-muted);
  color: var(--color-text-secondary);
  font: var(--font-caption);
}
