.header,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: var(--space-sm);
}

.actions {
  padding-top: var(--space-md);
  border-top: var(--size-border) solid var(--color-divider);
}

.actions > :is(button, a) {
  flex: auto;
  padding-inline: var(--space-sm);
}

.videos {
  /* Leaves room for the page's header, the code and the actions. */
  --video-max-height: max(240px, 100dvh - 366px);

  display: grid;
  grid-auto-columns: minmax(0, 1fr);
  grid-auto-flow: column;
  gap: var(--space-lg);
}

.captionTitle {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 var(--space-sm);
  font: var(--font-label);
}

.captionDetail {
  color: var(--color-text-secondary);
  font: var(--font-caption);
}

.scanVideo,
.missingVideo {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
}

.missingVideo {
  --video-max-height: 238px;
}

.section {
  display: grid;
  gap: var(--space-sm);
}

.section > h3 {
  font: var(--font-section);
}

.occurrences {
  overflow: hidden;
  border: var(--size-border) solid var(--color-divider);
  border-radius: var(--radius-banner);
}

@media (width < 960px) {
  .videos {
    --video-max-height: 70dvh;

    grid-auto-flow: row;
  }
}
