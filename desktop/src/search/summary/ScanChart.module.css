.header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs) var(--space-lg);
}

.header > h2 {
  margin-right: auto;
}

.legendItem {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
}

.legendItem,
.period {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.plot {
  --plot-height: 136px;

  display: flex;
  margin-top: auto;
  overflow-x: auto;
}

.column {
  flex: 1 0 38px;
  border-radius: var(--radius-control);
  text-align: center;
}

.column:hover {
  background: var(--color-surface-muted);
}

.stack {
  display: flex;
  flex-direction: column-reverse;
  align-items: center;
  gap: var(--size-border);
  height: calc(var(--plot-height) + var(--space-xxl));
  border-bottom: var(--size-border) solid var(--color-control-border);
  font: var(--font-badge);
}

.segment {
  flex: none;
  width: min(64%, 64px);
  /* Keeps one missing video visible beside hundreds of scans. */
  min-height: 3px;
}

.segment:last-of-type {
  border-radius: var(--radius-label) var(--radius-label) 0 0;
}

.swatch {
  width: 10px;
  height: 10px;
  border-radius: 2px;
}

:is(.segment, .swatch)[data-series='withVideo'] {
  background: var(--color-text-primary);
}

:is(.segment, .swatch)[data-series='noVideo'] {
  background: var(--color-error-indicator);
}

:is(.segment, .swatch)[data-series='inProgress'] {
  background: var(--color-control-border);
}
