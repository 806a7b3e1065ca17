.page-header > [role='search'] {
  margin-right: -16px;
}

/* The filters get a line of their own when they do not fit beside the title. */
.page-header > [role='search']:has(.date-filter) {
  flex-basis: 100%;
  order: 1;
  min-height: 0;
}

.live-status::before {
  width: 10px;
  height: 10px;
  margin-right: 1px;
  border-radius: 50%;
  background: currentcolor;
  content: '';
}

.totals {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: 16px;
}

.total {
  position: relative;
  align-items: flex-start;
  gap: 3px;
}

.total:hover {
  border-color: var(--color-input-border);
}

.total .row-link {
  font-weight: inherit;
}

.total .tag {
  white-space: normal;
}

.total-value {
  font-size: 1.875rem;
  font-weight: 700;
  line-height: 1.3;
  letter-spacing: -0.02em;
}

.panels {
  display: grid;
  grid-template-columns: minmax(0, 5fr) minmax(0, 3fr);
  gap: 16px;
}

.panels > .stack > .card:first-child {
  flex: 1;
}

.chart {
  position: relative;
  flex: 1;
  min-height: 210px;
}

/* Out of flow, so that the canvas follows its container when that shrinks. */
.chart canvas {
  position: absolute;
}

.empty-panel {
  display: grid;
  flex: 1;
  place-content: center;
  justify-items: center;
  gap: 10px;
  min-height: 120px;
  text-align: center;
}

.score-list {
  display: grid;
  gap: 14px;
}

.score-list li {
  position: relative;
  display: grid;
  grid-template-columns: minmax(0, 1fr) auto;
  gap: 4px 12px;
}

.score-list .row-link {
  font-weight: 400;
}

.bar {
  grid-column: 1 / -1;
  width: 100%;
  height: 6px;
  border-radius: 5px;
  background: var(--color-border);
  fill: currentcolor;
}

.bar-stacked {
  height: 10px;
}

.fill-success {
  color: var(--color-success);
}

.fill-warning {
  color: var(--color-warning-fill);
}

.fill-error {
  color: var(--color-error);
}

.outcomes {
  display: grid;
  grid-template-columns: repeat(3, 1fr);
}

.outcome {
  display: grid;
  color: inherit;
  font-size: 1.375rem;
  font-weight: 700;
  line-height: 1.3;
  text-decoration: none;
}

.outcome:hover {
  color: var(--color-primary);
  text-decoration: underline;
}

.dot {
  display: inline-block;
  width: 8px;
  height: 8px;
  margin-right: 6px;
  border-radius: 50%;
  background: currentcolor;
}

.first-steps {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 12px;
}

.first-steps li {
  position: relative;
  display: flex;
  gap: 12px;
  padding: 12px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-input);
}

.first-steps li:hover {
  border-color: var(--color-primary);
}

@media (max-width: 900px) {
  .page-header > [role='search'] {
    flex-basis: 100%;
    order: 1;
    min-height: 0;
  }

  .page-header:has([role='search']) .page-title {
    flex-basis: 160px;
  }

  .totals {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }

  .panels,
  .first-steps {
    grid-template-columns: minmax(0, 1fr);
  }
}
