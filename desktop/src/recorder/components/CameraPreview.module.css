.preview {
  position: relative;
  container-type: size;
  display: grid;
  flex: 1;
  min-height: 240px;
  overflow: hidden;
  border-radius: var(--radius-card);
  outline: var(--size-border) solid var(--color-divider);
  outline-offset: -1px;
  background: var(--camera-background);
}

.recording::after {
  content: '';
  position: absolute;
  inset: 0;
  border: 4px solid var(--camera-recording);
  border-radius: inherit;
  pointer-events: none;
}

/* Never cropped: the packer has to see exactly what the video will show. */
.picture {
  --aspect-ratio: 16 / 9;
  position: relative;
  place-self: center;
  width: min(100cqw, 100cqh * var(--aspect-ratio));
  aspect-ratio: var(--aspect-ratio);
}

.picture > video {
  position: absolute;
  width: 100%;
  height: 100%;
}

.overlayText {
  position: absolute;
  bottom: 20px;
  left: 20px;
  max-width: calc(100% - 40px);
  padding: 6px var(--space-md);
  background: var(--camera-panel);
  color: var(--camera-text);
  font: var(--font-row-title);
  font-variant-numeric: tabular-nums;
}

.starting {
  display: grid;
  gap: var(--space-md);
  place-self: center;
  place-items: center;
  color: var(--color-text-secondary);
}

@media (width < 860px) {
  .preview {
    flex: none;
    min-height: 52vw;
  }
}
