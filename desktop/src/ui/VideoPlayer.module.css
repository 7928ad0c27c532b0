.player {
  display: flex;
  flex-direction: column;
  gap: var(--space-sm);
  min-width: 0;
}

.video,
.placeholder {
  width: 100%;
  max-height: var(--video-max-height, 70dvh);
  border-radius: var(--radius-control);
  aspect-ratio: 16 / 9;
}

.video {
  background: var(--camera-background);
}

.placeholder {
  display: flex;
  background: var(--color-surface-muted);
}

.toolbar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: flex-end;
  gap: var(--space-sm);
}

.caption {
  flex: 1 1 140px;
  min-width: 0;
  overflow-wrap: anywhere;
}
