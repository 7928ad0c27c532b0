.page {
  display: flex;
  flex-direction: column;
  gap: var(--space-xl);
  min-height: 100dvh;
  padding: 20px;
}

.main {
  display: flex;
  flex-direction: column;
  gap: var(--space-md);
  width: min(100%, 460px);
  margin: auto;
  padding-bottom: 8vh;
}

.card,
.form {
  display: flex;
  flex-direction: column;
  gap: var(--space-lg);
}

.card {
  --control-height: var(--size-touch-target);
  padding: clamp(var(--space-lg), 5vw, var(--space-xxl));
}

.heading {
  display: grid;
  gap: var(--space-sm);
}

.description {
  color: var(--color-text-secondary);
}
