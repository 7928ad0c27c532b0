.bar {
  display: block;
  width: 100%;
  height: 8px;
  overflow: hidden;
  border: 0;
  border-radius: var(--radius-pill);
  background: var(--color-divider);
  appearance: none;
}

.bar::-webkit-progress-bar {
  background: none;
}

.bar::-webkit-progress-value {
  background: var(--color-text-primary);
  transition: width 0.3s;
}

.bar::-moz-progress-bar {
  background: var(--color-text-primary);
}
