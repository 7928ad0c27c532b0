.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  max-width: 1280px;
  min-height: 100dvh;
  margin: auto;
  padding: clamp(var(--space-lg), 4vw, 20px);
}

.status {
  display: grid;
  flex: 1;
  place-items: center;
  padding-bottom: 12vh;
}

.statusCard {
  width: min(100%, 460px);
  padding: var(--space-xl) 0;
}

.content {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  align-items: start;
  gap: var(--space-lg);
}

.heading {
  display: flex;
  flex-direction: column;
  grid-column: 1 / -1;
  align-items: flex-start;
  gap: var(--space-xs);
}

.subject,
.expiry {
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.facts {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
  padding: var(--space-lg);
}

@media (width < 860px) {
  .content {
    grid-template-columns: minmax(0, 1fr);
  }

  .heading > [translate] {
    font-size: clamp(19px, 6vw, 26px);
  }
}
