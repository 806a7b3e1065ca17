.card {
  display: flex;
  flex-direction: column;
  gap: 14px;
  min-width: 0;
  padding: 18px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  background: var(--color-surface);
  box-shadow: var(--shadow-card);
}

.card-flush {
  gap: 0;
  padding: 0;
  overflow: hidden;
}

.card-flush > .card-header {
  padding: 16px 18px;
  border-bottom: 1px solid var(--color-border);
}

.tag {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 4px;
  padding: 4px 8px;
  border-radius: var(--radius-tag);
  font-size: 0.75rem;
  font-weight: 600;
  line-height: 1rem;
  white-space: nowrap;
}

.icon-tile {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-input);
  font-size: 1rem;
}

.avatar {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 32px;
  height: 32px;
  border-radius: 50%;
  font-size: 0.75rem;
  font-weight: 700;
}

.tone-neutral {
  background: var(--color-background);
  color: var(--color-text-secondary);
}

.tone-primary {
  background: var(--color-primary-container);
  color: var(--color-primary);
}

.tone-success {
  background: var(--color-success-container);
  color: var(--color-success);
}

.tone-warning {
  background: var(--color-warning-container);
  color: var(--color-warning);
}

.tone-error {
  background: var(--color-error-container);
  color: var(--color-error);
}

.banner {
  display: flex;
  gap: 10px;
  padding: 12px 14px;
  border-radius: var(--radius-input);
}

.banner > .icon {
  margin-top: 1px;
}

.banner a:not(.button) {
  color: inherit;
  font-weight: 600;
}

.empty-state {
  display: flex;
  flex: 1;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 6px;
  padding: 56px 24px;
  text-align: center;
}

.empty-state .icon-tile {
  width: 64px;
  height: 64px;
  margin-bottom: 10px;
  border-radius: 18px;
  font-size: 1.5rem;
}

.empty-state h2 {
  font-size: 1.125rem;
}

.empty-state p {
  max-width: 44ch;
  text-wrap: balance;
}

.empty-state .row {
  justify-content: center;
  margin-top: 12px;
}
