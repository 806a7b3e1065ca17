/* Tom Select copies the classes of the <select> to .ts-wrapper. */
.ts-wrapper.account-chooser .ts-control {
  align-items: center;
  gap: 4px;
  min-height: 44px;
  padding: 5px 34px 5px 12px !important;
  border: 1px solid var(--color-input-border);
  border-radius: var(--radius-input);
  background: var(--color-surface) var(--image-chevron) no-repeat right 12px
    center / 14px !important;
}

.ts-control,
.ts-control input,
.ts-dropdown {
  color: var(--color-text);
  font: inherit;
}

.ts-control input::placeholder {
  color: var(--color-text-secondary);
  opacity: 1;
}

.account-chooser.single .ts-control {
  flex-wrap: nowrap;
}

.account-chooser.single .ts-control input {
  width: 0;
  min-width: 4px;
}

.account-chooser.single .item {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.account-chooser.single.is-searching .item {
  display: none;
}

.account-chooser.focus .ts-control {
  outline: 2px solid var(--color-primary);
  outline-offset: -1px;
}

[aria-invalid='true'] + .ts-wrapper.account-chooser .ts-control {
  border-color: var(--color-error);
  outline-color: var(--color-error);
}

.ts-wrapper.account-chooser.multi .ts-control {
  max-height: 220px;
  overflow-y: auto;
}

.ts-wrapper.account-chooser.multi .ts-control > .item {
  margin: 0;
  padding: 4px 8px;
  border-radius: var(--radius-tag);
  background: var(--color-primary-container);
  color: var(--color-primary);
  font-size: 0.875rem;
  font-weight: 600;
}

.ts-wrapper.account-chooser.multi .ts-control > .item.active {
  background: var(--color-primary);
  color: #fff;
}

.ts-wrapper.account-chooser.multi .item .remove {
  margin-left: 2px;
  border: 0;
}

.ts-dropdown {
  min-width: 300px;
  padding: 6px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-card);
  box-shadow: var(--shadow-overlay);
}

.ts-dropdown-content {
  max-height: 300px;
}

.ts-dropdown .option,
.ts-dropdown .no-results {
  padding: 8px 10px;
  border-radius: 8px;
}

.ts-dropdown .active {
  background: var(--color-primary-container);
  color: var(--color-primary);
}

.ts-wrapper.account-filter .ts-control {
  min-width: 140px;
  max-width: 260px;
  min-height: 36px;
  padding-left: 14px !important;
  border-color: var(--color-border);
  border-radius: 22px;
  font-size: 0.875rem;
  font-weight: 600;
}

@media (pointer: coarse) {
  .ts-wrapper.account-filter .ts-control {
    min-height: 44px;
  }
}
