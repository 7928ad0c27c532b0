:root {
  --fallback-families:
    'Be Vietnam Pro', 'Noto Sans Thai Variable', 'Noto Sans Myanmar', system-ui, sans-serif;
  --family-code: 'Atkinson Hyperlegible Next Variable', var(--fallback-families);
  --family: var(--family-code);
  --line-scale: 1;
  --control-height: 44px;
}

/* Atkinson Hyperlegible lacks most Vietnamese letters. */
:root:lang(vi) {
  --family: var(--fallback-families);
  --line-scale: 1.05;
}

:root:lang(th) {
  --line-scale: 1.2;
}

:root:lang(my) {
  --line-scale: 1.4;
}

* {
  box-sizing: border-box;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text-primary);
  font: var(--font-body);
}

:where(h1, h2, h3, p, ul, ol, dl, dd, figure, fieldset) {
  margin: 0;
  padding: 0;
}

:where(ul, ol) {
  list-style: none;
}

:where(h1) {
  font: var(--font-title);
}

:where(h2, h3) {
  font: var(--font-heading);
}

:where(a) {
  color: inherit;
}

:where(.lucide) {
  flex: none;
}

:where(:focus-visible) {
  outline: 2px solid var(--color-text-primary);
  outline-offset: 2px;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
