.banner {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  padding: var(--space-md) var(--space-lg);
  border-radius: var(--radius-banner);
  font: var(--font-secondary);
}

.text {
  flex: 1;
  min-width: 0;
  overflow-wrap: anywhere;
}

.title {
  font: var(--font-row-title);
}
