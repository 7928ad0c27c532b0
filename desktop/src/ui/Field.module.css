.field {
  display: flex;
  flex-direction: column;
  gap: var(--space-xs);
  min-width: 0;
}

.label {
  font: var(--font-label);
}

.control {
  position: relative;
  display: flex;
  align-items: center;
  min-height: var(--control-height);
  border: var(--size-border) solid var(--color-control-border);
  border-radius: var(--radius-control);
  background: var(--color-surface);
}

.control:has(> :is(input, select):focus-visible) {
  outline: 2px solid var(--color-text-primary);
  outline-offset: -1px;
}

.invalid {
  border-color: var(--color-error);
}

.control > :is(input, select) {
  flex: 1;
  align-self: stretch;
  width: 100%;
  min-width: 0;
  padding: 0 var(--space-md);
  border: 0;
  border-radius: inherit;
  outline: 0;
  background: var(--color-surface);
  color: inherit;
  font: var(--font-body);
  text-overflow: ellipsis;
}

.control > input::placeholder {
  color: var(--color-text-secondary);
}

.control > select {
  padding-right: 36px;
  font: var(--font-label);
  appearance: none;
  field-sizing: content;
  cursor: pointer;
}

.control:has(> :disabled) {
  border-color: var(--color-divider);
  color: var(--color-text-secondary);
}

.control > select:disabled {
  opacity: 1;
  cursor: default;
}

/* An icon before the control leads; one after it is a select's arrow. */
.control > svg {
  position: absolute;
  right: var(--space-md);
  pointer-events: none;
}

.control > svg:first-child {
  right: auto;
  left: var(--space-md);
}

.control > svg:first-child + :is(input, select) {
  padding-left: var(--space-xxxl);
}

.hint,
.error {
  color: var(--color-text-secondary);
  font: var(--font-secondary);
}

.error {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  color: var(--color-error);
}
