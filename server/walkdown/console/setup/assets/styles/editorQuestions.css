.section-header {
  display: grid;
  grid-template-columns: auto minmax(0, 1fr) auto;
  align-items: center;
  gap: 8px;
  padding: 10px 12px 10px 18px;
}

.section-number {
  display: grid;
  place-items: center;
  width: 32px;
  height: 32px;
  margin-right: 11px;
  border-radius: 8px;
  background: var(--color-primary-container);
  color: var(--color-primary);
  font-size: 0.875rem;
  font-weight: 700;
}

.section-header .input {
  font-size: 1rem;
  font-weight: 600;
  text-overflow: ellipsis;
}

.section-header .input:not(:hover, :placeholder-shown, [aria-invalid='true']) {
  border-color: transparent;
}

.section-footer {
  padding: 8px 12px 8px 68px;
  border-top: 1px solid var(--color-border);
}

.question {
  display: grid;
  grid-template-columns: 82px minmax(0, 1fr);
  align-items: start;
  border-top: 1px solid var(--color-border);
}

.question:hover,
.question.is-open {
  background: var(--color-surface-hover);
}

.question.is-open {
  box-shadow: inset 3px 0 var(--color-primary);
}

.template-section .is-drop-target {
  border-color: var(--color-primary);
  box-shadow: inset 0 2px var(--color-primary);
}

.question-handle {
  display: flex;
  align-items: center;
  gap: 5px;
  height: 48px;
  padding-left: 12px;
  border-radius: 8px;
  outline-offset: -4px;
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-variant-numeric: tabular-nums;
  font-weight: 500;
  white-space: nowrap;
  cursor: grab;
  user-select: none;
}

.question-handle .icon {
  color: var(--color-input-border);
}

.is-open .question-handle {
  margin-top: 14px;
  color: var(--color-primary);
  font-weight: 600;
}

.question-summary {
  display: flex;
  align-items: start;
  gap: 16px;
  min-height: 48px;
  padding: 12px 18px 12px 0;
  border: 0;
  border-radius: 8px;
  outline-offset: -2px;
  background: none;
  text-align: left;
  cursor: pointer;
}

.question-summary .caption {
  display: block;
}

.question-text {
  padding-top: 1px;
  font-weight: 500;
}

.question-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 16px;
  padding: 16px 18px 12px 0;
}

textarea.question-input {
  max-height: 320px;
  padding-block: 10px;
  font-weight: 500;
  resize: none;
  field-sizing: content;
}

.answer-types {
  gap: 6px;
}

.answer-types .segment {
  display: flex;
  flex: 1 1 auto;
  justify-content: center;
  gap: 6px;
  padding: 0 10px;
  font-size: 0.875rem;
}

.answer-settings {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 12px;
}

.choices {
  display: grid;
  gap: 8px;
  margin-bottom: 4px;
}

.choice {
  display: flex;
  align-items: center;
  gap: 12px;
}

.choice .checkbox {
  flex: none;
  gap: 8px;
  font-size: 0.875rem;
}

.choice .checkbox:has(:checked) {
  color: var(--color-error);
}

.choice input[type='checkbox'] {
  accent-color: var(--color-error);
}

.question-footer {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
  padding-top: 12px;
  border-top: 1px solid var(--color-border);
}

.question-actions {
  display: flex;
  align-items: center;
  gap: 2px;
}

.question-actions .chip {
  max-width: 180px;
  margin-right: 8px;
}

.question-actions .button {
  margin-left: 8px;
}

.icon-button[aria-disabled='true'] {
  opacity: 0.35;
  pointer-events: none;
}
