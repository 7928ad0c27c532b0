.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  height: 100dvh;
  min-height: 600px;
  padding: 20px;
}

.columns {
  display: grid;
  flex: 1;
  grid-template-rows: minmax(0, 1fr);
  grid-template-columns: minmax(0, 1fr) clamp(340px, 24vw, 420px);
  gap: var(--space-lg);
  min-height: 0;
}

.column {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

@media (width < 860px) {
  .page {
    height: auto;
  }

  .columns {
    grid-template: none / minmax(0, 1fr);
  }
}

@media print {
  .page {
    display: none;
  }
}
