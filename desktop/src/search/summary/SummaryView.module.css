.ranges {
  display: flex;
  gap: var(--space-sm);
}

.grid {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: var(--space-md);
  padding-bottom: 20px;
}

.fullWidth {
  grid-column: 1 / -1;
}

.figure,
.chartCard,
.storageCard {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  padding: var(--space-lg);
}

.figure {
  justify-content: space-between;
  gap: 0;
  padding-block: var(--space-md);
}

.figure > h2,
.note {
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.figure > p {
  font: var(--font-display);
}

.chartCard {
  grid-column: span 3;
  min-height: 240px;
}

:is(.chartCard, .storageCard) h2 {
  font: var(--font-section);
}

.storageUsed {
  margin-top: var(--space-xs);
  font: var(--font-heading);
}

.tableCard {
  grid-column: span 2;
  align-self: start;
  overflow-x: auto;
}

.table {
  width: 100%;
  border-collapse: collapse;
  font: var(--font-secondary);
}

.table :is(th, td) {
  height: 44px;
  padding: var(--space-xs) var(--space-lg);
  text-align: end;
}

.table th:first-child {
  text-align: start;
  overflow-wrap: anywhere;
}

.table thead th {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.table thead th:first-child {
  color: inherit;
  font: var(--font-section);
}

.table tbody tr {
  border-top: var(--size-border) solid var(--color-divider);
}

.table tbody th,
.table button {
  font: var(--font-label);
}

.table button {
  padding: var(--space-sm) 0;
  border: 0;
  background: none;
  color: inherit;
  text-align: start;
  text-decoration: underline var(--color-control-border);
  text-underline-offset: 4px;
  cursor: pointer;
}

@media (width < 960px) {
  .grid {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .chartCard,
  .storageCard {
    grid-column: 1 / -1;
  }
}
