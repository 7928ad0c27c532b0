.bar,
.filters {
  display: flex;
  flex-wrap: wrap;
  align-items: flex-start;
  gap: var(--space-sm);
}

.filters {
  flex: 1 1 480px;
}

.search {
  width: min(100%, 420px);
  margin-right: var(--space-xs);
}

.search button {
  min-height: 42px;
}

.select,
.activeSelect {
  max-width: 240px;
}

.activeSelect > div {
  outline: 2px solid var(--color-text-primary);
  outline-offset: -2px;
}

.bar .activeSelect select {
  background: var(--color-surface-selected);
}

.dates {
  display: flex;
  gap: var(--space-xs);
  line-height: var(--control-height);
}

.bar .dates input {
  font: var(--font-label);
}
