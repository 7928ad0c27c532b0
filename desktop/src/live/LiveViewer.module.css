.tiles {
  position: absolute;
  inset: var(--space-lg);
  display: flex;
  flex-direction: row-reverse;
  align-items: flex-start;
  gap: var(--space-sm);
  container-type: size;
  pointer-events: none;
}

/* The picture sets the tile's width, whichever way the phone is held. */
.tile {
  min-width: 0;
  overflow: hidden;
  border: var(--size-border) solid var(--color-divider);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-floating);
  pointer-events: auto;
}

.header {
  display: flex;
  align-items: center;
  min-width: 220px;
  padding-left: var(--space-md);
  contain: inline-size;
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
  display: block;
  min-width: 100%;
  max-width: 40cqw;
  max-height: 64cqh;
  background: var(--camera-background);
}

.enlarged .video {
  max-width: 75cqw;
  max-height: calc(100cqh - var(--control-height) - 2 * var(--size-border));
}
