.item + .item {
  border-top: var(--size-border) solid var(--color-divider);
}

.row {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  width: 100%;
  padding: var(--space-sm) var(--space-md);
  border: 0;
  outline-offset: -2px;
  background: none;
  color: inherit;
  text-align: start;
  cursor: pointer;
}

.row:hover {
  background: var(--color-surface-muted);
}

.row:active,
.row[aria-current='true'] {
  background: var(--color-surface-selected);
  box-shadow: inset 3px 0 var(--color-text-primary);
}

.thumbnail {
  position: relative;
  display: grid;
  flex: none;
  place-items: center;
  width: 104px;
  height: 60px;
  overflow: hidden;
  border-radius: var(--radius-control);
  background: var(--color-background);
  color: var(--color-text-secondary);
}

.thumbnail > img {
  width: inherit;
  height: inherit;
  object-fit: cover;
}

.duration {
  position: absolute;
  right: var(--space-xs);
  bottom: var(--space-xs);
  padding: 0 var(--space-xs);
  border-radius: var(--radius-label);
  background: var(--camera-panel);
  color: var(--camera-text);
  font: var(--font-tab);
}

.text {
  display: grid;
  flex: 1;
  overflow-wrap: anywhere;
}

.detail {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.lastLine {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-xs);
  min-height: 22px;
}

.lastLine > .detail {
  margin-right: auto;
}
