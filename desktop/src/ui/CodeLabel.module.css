.code {
  font: 700 16px / 22px var(--family-code);
  letter-spacing: 0.5px;
  overflow-wrap: anywhere;
}

.highlighted {
  display: inline-block;
  padding: 6px var(--space-md);
  border-radius: var(--radius-label);
  background: var(--color-accent);
  color: var(--color-text-on-accent);
  font: 800 26px / 32px var(--family-code);
  letter-spacing: 1px;
}
