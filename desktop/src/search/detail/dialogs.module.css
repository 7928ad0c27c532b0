.message {
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.row {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: var(--space-sm);
}

.links {
  display: grid;
  gap: var(--space-sm);
  padding-top: var(--space-lg);
  border-top: var(--size-border) solid var(--color-divider);
}

.links > h3 {
  font: var(--font-section);
}

.linkDetail {
  display: flex;
  align-items: center;
  justify-content: space-between;
  margin-top: var(--space-xs);
}

.preview {
  width: 100%;
  max-height: max(160px, 100dvh - 360px);
  border-radius: var(--radius-control);
  background: var(--camera-background);
  aspect-ratio: 16 / 9;
}

/* Two range inputs share one track; only their thumbs take the pointer. */
.trim {
  --thumb-width: 18px;

  position: relative;
  height: 44px;
}

.track {
  position: absolute;
  inset: 10px calc(var(--thumb-width) / 2);
  border-radius: var(--radius-label);
  background: var(--color-divider);
}

.selection {
  position: absolute;
  inset-block: 0;
  background: var(--color-control-border);
}

.trim > input {
  position: absolute;
  inset: 0;
  width: 100%;
  height: 100%;
  margin: 0;
  outline: 0;
  background: none;
  appearance: none;
  pointer-events: none;
}

.trim > input::-webkit-slider-thumb {
  width: var(--thumb-width);
  height: 44px;
  border: 2px solid var(--color-surface);
  border-radius: var(--radius-control);
  background: var(--color-text-primary);
  appearance: none;
  cursor: ew-resize;
  pointer-events: auto;
}

.trim > input::-moz-range-thumb {
  pointer-events: auto;
}

.trim > input:focus-visible::-webkit-slider-thumb {
  outline: 2px solid var(--color-text-primary);
}

.trimTimes {
  display: flex;
  justify-content: space-between;
  margin-top: calc(-1 * var(--space-md));
  font: var(--font-label);
}
