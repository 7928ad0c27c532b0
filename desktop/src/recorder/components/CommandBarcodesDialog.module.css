dialog:has(.sheet) {
  width: 1060px;
}

.hint {
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

/* Scanners need black on white in either theme. */
.sheet {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  gap: var(--space-xl) var(--space-xxxl);
  padding: var(--space-xl) var(--space-xxl);
  border-radius: var(--radius-control);
  background: white;
  color: black;
  font: var(--font-row-title);
  text-align: center;
}

/* Unscaled on screen, where a scanner can read them too. */
.sheet img {
  max-width: 100%;
  image-rendering: pixelated;
}

.printout {
  display: none;
}

@media print {
  :root:has(.printout),
  body:has(.printout) {
    background: white;
    color-scheme: light;
  }

  .printout {
    display: block;
    color: black;
    text-align: center;
  }

  .sheet {
    gap: 24mm 20mm;
    padding: 16mm 8mm 0;
  }

  .sheet img {
    width: 100%;
    height: 20mm;
  }
}
