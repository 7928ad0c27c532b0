.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  height: 100dvh;
  min-height: 560px;
  padding: 20px;
}

.navigation {
  display: flex;
  gap: var(--space-xs);
  margin-left: var(--space-md);
}

.userName {
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.main {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: var(--space-md);
  min-height: 0;
}

@media (width < 960px) {
  .page {
    height: auto;
  }
}
