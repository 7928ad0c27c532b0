.remember {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: 44px;
  margin: calc(-1 * var(--space-sm)) 0;
  font: var(--font-secondary);
  cursor: pointer;
}

.remember > input {
  flex: none;
  width: 20px;
  height: 20px;
  margin: 0;
  accent-color: var(--color-text-primary);
}
