.steps {
  display: flex;
  flex-wrap: wrap;
  gap: 10px;
}

.step {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--color-text-secondary);
  font-size: 0.875rem;
  font-weight: 600;
}

.step + .step::before {
  width: 24px;
  margin-right: 2px;
  border-top: 1px solid var(--color-input-border);
  content: '';
}

.step-number {
  display: grid;
  place-items: center;
  width: 26px;
  height: 26px;
  border: 1px solid var(--color-input-border);
  border-radius: 50%;
  font-size: 0.8125rem;
}

.step[aria-current] {
  color: var(--color-text);
}

.step[aria-current] .step-number {
  border: 0;
  background: var(--color-primary);
  color: #fff;
}

.step.is-done .step-number {
  border: 0;
  background: var(--color-success);
  color: #fff;
}

.import-file {
  align-items: stretch;
}

.drop-zone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 4px;
  min-height: 240px;
  padding: 24px;
  border: 1.5px dashed var(--color-input-border);
  border-radius: var(--radius-input);
  background: var(--color-surface-hover);
  text-align: center;
  transition: background-color 120ms;
}

.drop-zone .icon-tile {
  width: 56px;
  height: 56px;
  margin-bottom: 10px;
  border-radius: 16px;
  font-size: 1.375rem;
}

/* The input covers the zone, so that a click or a dropped file reaches it. */
.drop-zone input {
  position: absolute;
  inset: 0;
  width: 100%;
  opacity: 0;
  cursor: pointer;
}

.drop-zone-link {
  color: var(--color-primary);
  text-decoration: underline;
  text-underline-offset: 2px;
}

.drop-zone:hover,
.drop-zone.is-drag-target {
  border-color: var(--color-primary);
  background: var(--color-primary-container);
}

.drop-zone:has(:focus-visible) {
  outline: 2px solid var(--color-primary);
  outline-offset: -1px;
}

.drop-zone:has([aria-invalid='true']) {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

form[aria-busy='true'] .when-idle,
form:not([aria-busy='true']) .when-busy {
  display: none;
}

.column-match {
  display: grid;
  grid-template-columns: 168px minmax(0, 2fr) minmax(0, 3fr);
  align-items: center;
  gap: 20px;
  padding: 9px 18px;
  border-top: 1px solid var(--color-border);
}

.column-match-heading {
  padding-block: 11px;
  border: 0;
  background: var(--color-surface-hover);
  font-weight: 600;
}

.column-match select:has([value='']:checked) {
  color: var(--color-text-secondary);
}

.import-summary {
  flex-flow: row wrap;
  align-items: center;
}

.import-summary > .grow {
  flex-basis: 260px;
}

.import-summary > .row {
  margin-left: auto;
}

.table td.question-cell {
  width: 55%;
  max-width: none;
}

.row-number {
  width: 64px;
  color: var(--color-text-secondary);
  font-variant-numeric: tabular-nums;
}

@media (max-width: 640px) {
  .column-match {
    grid-template-columns: minmax(0, 1fr);
    gap: 6px;
  }

  .column-match-heading {
    display: none;
  }
}
