button.toggle {
  padding-inline: var(--space-md);
  font: var(--font-label);
}

button.toggle[aria-pressed='true'] {
  border-color: var(--color-text-primary);
  background: var(--color-surface-selected);
  box-shadow: inset 0 0 0 1px var(--color-text-primary);
}
