.connection {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.connection::before {
  content: '';
  width: 10px;
  height: 10px;
  border-radius: 50%;
  background: var(--color-error-indicator);
}

.connection[data-connected='true']::before {
  background: var(--color-success-indicator);
}

.cameraPicker {
  max-width: 260px;
}
