.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 44px;
  padding: 0 18px;
  border: 1px solid transparent;
  border-radius: var(--radius-card);
  background: none;
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  cursor: pointer;
  transition:
    background-color 120ms,
    filter 120ms;
}

.button:active,
.icon-button:active {
  filter: brightness(0.9);
}

.button:disabled,
[aria-busy='true'] [type='submit'] {
  opacity: 0.5;
  pointer-events: none;
}

.button-primary {
  background: var(--color-primary);
  color: #fff;
}

.button-primary:hover {
  background: var(--color-primary-hover);
}

.button-secondary {
  border-color: var(--color-border);
  background: var(--color-surface);
  color: var(--color-text);
  box-shadow: var(--shadow-card);
}

.button-tonal {
  background: var(--color-primary-container);
  color: var(--color-primary);
}

.button-danger {
  background: var(--color-error);
  color: #fff;
}

.button-secondary:hover,
.button-tonal:hover,
.button-danger:hover {
  filter: brightness(0.96);
}

.button-ghost {
  color: var(--color-primary);
}

.button-ghost:hover {
  background: var(--color-primary-container);
}

.button-small {
  gap: 6px;
  min-height: 36px;
  padding: 0 12px;
  border-radius: var(--radius-input);
  font-size: 0.875rem;
}

.icon-button {
  display: inline-grid;
  flex: none;
  place-items: center;
  width: 36px;
  height: 36px;
  padding: 0;
  border: 0;
  border-radius: var(--radius-input);
  background: none;
  color: var(--color-text-secondary);
  cursor: pointer;
}

.icon-button:hover {
  background: var(--color-primary-container);
  color: var(--color-primary);
}

.tabs {
  display: flex;
  gap: 24px;
  box-shadow: inset 0 -1px var(--color-border);
  overflow-x: auto;
}

.tab {
  padding: 10px 2px;
  border-bottom: 2px solid transparent;
  color: var(--color-text-secondary);
  font-weight: 600;
  text-decoration: none;
  white-space: nowrap;
  outline-offset: -2px;
}

.tab:hover {
  color: var(--color-text);
}

.tab[aria-current] {
  border-color: currentcolor;
  color: var(--color-primary);
}

.tab-count {
  margin-left: 2px;
  padding: 2px 7px;
  border-radius: 10px;
  background: var(--color-border);
  color: var(--color-text);
  font-size: 0.75rem;
  vertical-align: 1px;
}

.tab[aria-current] .tab-count {
  background: var(--color-primary);
  color: #fff;
}

@media (pointer: coarse) {
  .button-small {
    min-height: 44px;
  }

  .icon-button {
    width: 44px;
    height: 44px;
  }
}
