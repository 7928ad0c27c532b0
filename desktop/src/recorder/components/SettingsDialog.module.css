.checkbox {
  display: flex;
  align-items: center;
  gap: var(--space-md);
  min-height: var(--control-height);
  font: var(--font-button);
  cursor: pointer;
}

.checkbox > input {
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--color-text-primary);
}

.links {
  display: grid;
  margin: 0 calc(-1 * var(--space-xl)) calc(-1 * var(--space-lg));
  padding: var(--space-sm) var(--space-sm) 0;
  border-top: var(--size-border) solid var(--color-divider);
}

.links.links > * {
  justify-content: start;
  gap: var(--space-md);
  min-height: var(--size-touch-target);
}
