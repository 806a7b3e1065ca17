/* An inspection's report and a work order's page. */
.facts {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 16px 24px;
}

.facts-ruled {
  padding-top: 14px;
  border-top: 1px solid var(--color-border);
}

.facts dt {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.facts dt + dd {
  font-weight: 600;
}

.overdue-label {
  display: block;
  font-size: 0.8125rem;
  font-weight: 500;
}

.report-summary {
  flex-direction: row;
  align-items: center;
  gap: 28px;
}

.report-aside {
  position: sticky;
  top: 16px;
  max-height: calc(100vh - 32px);
  overflow-y: auto;
}

.score-ring {
  display: grid;
  flex: none;
  place-items: center;
  width: 112px;
  font-size: 1.375rem;
  font-weight: 700;
  letter-spacing: -0.02em;
}

.score-ring > * {
  grid-area: 1 / 1;
}

.score-ring svg {
  color: var(--color-border);
  fill: none;
  stroke: currentcolor;
  stroke-linecap: round;
  stroke-width: 8;
  transform: rotate(-90deg);
}

.answer {
  display: flex;
  gap: 8px;
  padding: 12px 18px;
  scroll-margin: 80px;
}

.answer + .answer {
  border-top: 1px solid var(--color-border);
}

.answer:target {
  background: var(--color-surface-hover);
  box-shadow: inset 3px 0 var(--color-primary);
}

.answer-number {
  flex: none;
  min-width: 22px;
  padding-top: 2px;
  font-variant-numeric: tabular-nums;
}

.answer-body {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 8px;
  min-width: 0;
}

.answer-line {
  display: flex;
  align-items: flex-start;
  gap: 16px;
}

.answer-line .tag {
  max-width: 40%;
  margin-block: -1px;
  font-size: 0.8125rem;
  white-space: normal;
  overflow-wrap: anywhere;
}

.note {
  display: flex;
  gap: 8px;
  padding: 8px 12px;
  border-radius: 8px;
  background: var(--color-background);
  font-size: 0.875rem;
}

.note .icon {
  margin-top: 1px;
  color: var(--color-text-secondary);
}

.photos {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
}

.photo {
  width: 112px;
  height: 112px;
  border-radius: var(--radius-input);
  background: var(--color-background);
  overflow: hidden;
  cursor: zoom-in;
}

.photo img {
  display: block;
  width: 100%;
  height: 100%;
  object-fit: cover;
}

.photo:hover {
  filter: brightness(0.95);
}

.photo-input {
  position: relative;
  display: grid;
  place-content: center;
  justify-items: center;
  gap: 4px;
  border: 1px dashed var(--color-input-border);
  background: var(--color-surface);
  color: var(--color-primary);
  font-size: 0.8125rem;
  font-weight: 600;
  cursor: pointer;
}

.photo-input .icon {
  font-size: 1.125rem;
}

.photo-input:focus-within {
  outline: 2px solid var(--color-primary);
}

[aria-busy='true'] .photo-input {
  opacity: 0.5;
  cursor: progress;
}

.resolution {
  color: var(--color-text);
}

.comment {
  display: flex;
  gap: 10px;
}

.timeline li {
  position: relative;
  margin-left: 5px;
  padding: 0 0 16px 18px;
  font-size: 0.875rem;
}

.timeline li:last-child {
  padding-bottom: 0;
}

.timeline li:not(:last-child)::before {
  position: absolute;
  inset: 12px auto -8px 0;
  width: 2px;
  background: var(--color-border);
  content: '';
}

.timeline li::after {
  position: absolute;
  top: 5px;
  left: -4px;
  width: 10px;
  height: 10px;
  border: 2px solid var(--color-primary);
  border-radius: 50%;
  background: var(--color-surface);
  content: '';
}

.change {
  display: grid;
  margin-top: 6px;
  padding: 6px 10px;
  border-radius: 8px;
  background: var(--color-background);
}

.change ins {
  text-decoration: none;
}

@media (max-width: 900px) {
  .facts {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  /* One column, with the assignment directly below the details. */
  .work-order-columns > .stack {
    display: contents;
  }

  .work-order-columns
    > .stack
    > .card:is([aria-label='Details'], :has(.inline-form)) {
    order: -1;
  }

  .report-aside {
    position: static;
    order: -1;
    max-height: none;
  }
}

@media (max-width: 640px) {
  .report-summary {
    flex-direction: column;
    gap: 16px;
  }

  .report-summary .facts {
    width: 100%;
  }
}
