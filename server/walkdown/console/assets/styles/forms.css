.field {
  display: flex;
  flex-direction: column;
  gap: 6px;
  min-width: 0;
  margin: 0;
  padding: 0;
  border: 0;
}

.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}

.field-label {
  padding: 0;
  font-size: 0.875rem;
  font-weight: 600;
}

legend.field-label {
  margin-bottom: 6px;
}

.field-hint {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
}

.field-error {
  display: flex;
  gap: 6px;
  color: var(--color-error);
  font-size: 0.8125rem;
  font-weight: 500;
}

.field-error .icon {
  margin-top: 1px;
}

.input {
  width: 100%;
  min-height: 44px;
  padding: 9px 12px;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  background-color: var(--color-surface);
}

.input::placeholder {
  color: var(--color-text-secondary);
}

.input:focus-within {
  outline: 2px solid var(--color-primary);
  outline-offset: -1px;
}

.input[aria-invalid='true'] {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

textarea.input {
  resize: vertical;
}

select.input,
select.chip {
  padding-right: 34px;
  background-image: var(--image-chevron);
  background-position: right 12px center;
  background-repeat: no-repeat;
  background-size: 14px;
  text-overflow: ellipsis;
  appearance: none;
}

.input[type='file'] {
  padding: 10px;
  border-style: dashed;
  color: var(--color-text-secondary);
  cursor: pointer;
}

.input::file-selector-button {
  margin-right: 12px;
  padding: 8px 14px;
  border: 0;
  border-radius: 8px;
  background: var(--color-primary-container);
  color: var(--color-primary);
  font: inherit;
  font-weight: 600;
  cursor: pointer;
}

.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
  width: fit-content;
  min-height: 28px;
  font-weight: 500;
  cursor: pointer;
}

input[type='checkbox'],
input[type='radio'] {
  flex: none;
  width: 18px;
  height: 18px;
  margin: 0;
  accent-color: var(--color-primary);
}

.segments {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.segment {
  position: relative;
  display: grid;
  flex: 1;
  place-items: center;
  min-height: 44px;
  padding: 0 14px;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  background: var(--color-surface);
  font-weight: 600;
  white-space: nowrap;
}

.segment input[type] {
  position: absolute;
  width: 100%;
  height: 100%;
  opacity: 0;
  cursor: pointer;
}

.segment:hover {
  background: var(--color-surface-hover);
}

.segment:has(:checked) {
  border-color: currentcolor;
  background: var(--color-primary-container);
  color: var(--color-primary);
  box-shadow: inset 0 0 0 1px currentcolor;
}

.segment:has([value='high']:checked) {
  background: var(--color-warning-container);
  color: var(--color-warning);
}

.segment:has([value='urgent']:checked) {
  background: var(--color-error-container);
  color: var(--color-error);
}

.segment:has(:focus-visible) {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.form-footer {
  display: flex;
  flex-wrap: wrap;
  justify-content: flex-end;
  gap: 8px;
  padding-top: 4px;
}

.inline-form {
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  align-items: end;
  gap: 8px;
}
