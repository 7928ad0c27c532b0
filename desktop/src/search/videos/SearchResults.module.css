.columns {
  display: grid;
  flex: 1;
  grid-template: minmax(0, 1fr) / 420px minmax(0, 1fr);
  gap: var(--space-md);
  min-height: 0;
}

.list,
.detail {
  display: flex;
  flex-direction: column;
}

.list {
  overflow: hidden;
}

.list > [role='status'] {
  margin: var(--space-sm) var(--space-sm) 0;
}

.detail {
  gap: var(--space-md);
  padding: var(--space-lg);
  overflow-y: auto;
}

.listHeader {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: var(--space-xs) var(--space-xs) var(--space-xs) var(--space-md);
  border-bottom: var(--size-border) solid var(--color-divider);
}

.listHeader > h2 {
  color: var(--color-text-secondary);
  font: var(--font-label);
}

.rows {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  overflow-y: auto;
}

.loadMore {
  margin: var(--space-md);
}

@media (width < 960px) {
  .columns {
    grid-template: none / minmax(0, 1fr);
  }

  .list {
    max-height: 45dvh;
  }
}
