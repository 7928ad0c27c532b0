.container {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: var(--space-sm);
  padding: var(--space-lg) var(--space-xl);
  text-align: center;
}

.icon {
  color: var(--color-text-secondary);
}

.title {
  font: var(--font-row-title);
}

.message {
  max-width: 44ch;
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}
