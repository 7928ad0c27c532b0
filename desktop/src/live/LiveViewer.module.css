.tiles {
  position: absolute;
  inset: var(--space-lg);
  display: flex;
  flex-direction: column;
  align-items: flex-end;
  gap: var(--space-sm);
  pointer-events: none;
}

.tile {
  display: flex;
  flex-direction: column;
  width: min(100%, max(280px, 34%));
  min-height: 0;
  max-height: 70%;
  overflow: hidden;
  border: var(--size-border) solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  pointer-events: auto;
}

.enlarged {
  width: min(100%, max(280px, 75%));
  max-height: 100%;
}

.header {
  display: flex;
  align-items: center;
  padding-left: var(--space-md);
}

.liveIcon {
  color: var(--color-success);
}

.title {
  flex: 1;
  margin-left: var(--space-sm);
  overflow: hidden;
  font: var(--font-label);
  text-overflow: ellipsis;
  white-space: nowrap;
}

.video {
  width: 100%;
  min-height: 0;
  background: var(--camera-background);
}
