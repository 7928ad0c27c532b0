/* Hidden at first, so that a fast response doesn't make it flash. */
.loading {
  display: grid;
  flex: 1;
  place-items: center;
  padding: var(--space-lg);
  color: var(--color-text-secondary);
  animation: appear 0.2s 180ms backwards;
}

@keyframes appear {
  from {
    opacity: 0;
  }
}
