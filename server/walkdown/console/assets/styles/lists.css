.chip {
  max-width: 240px;
  min-height: 36px;
  padding: 0 14px;
  border: 1px solid var(--color-border);
  border-radius: 22px;
  background-color: var(--color-surface);
  font-size: 0.875rem;
  font-weight: 600;
  cursor: pointer;
}

select.chip {
  field-sizing: content;
}

.date-filter,
.search-field {
  display: flex;
  align-items: center;
  gap: 8px;
  color: var(--color-text-secondary);
}

.search-field {
  flex: 1 1 240px;
  max-width: 340px;
  font-weight: 400;
  cursor: text;
}

.chip input {
  flex: 1;
  min-width: 0;
  padding: 0;
  border: 0;
  outline: 0;
  background: none;
  color: var(--color-text);
}

.chip input::placeholder {
  color: var(--color-text-secondary);
}

.chip:focus-within {
  outline: 2px solid var(--color-primary);
  outline-offset: -1px;
}

.table-scroll {
  position: relative;
  overflow-x: auto;
  outline-offset: -2px;
}

.table {
  width: 100%;
  border-collapse: collapse;
}

.table th,
.table td {
  padding: 11px 10px;
  text-align: left;
}

.table :is(th, td):first-child {
  padding-left: 18px;
}

.table :is(th, td):last-child {
  padding-right: 18px;
}

.table thead th {
  background: var(--color-surface-hover);
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}

.table tbody tr {
  position: relative;
  border-top: 1px solid var(--color-border);
}

.table td {
  max-width: 22vw;
}

.table td.title-cell {
  min-width: 200px;
  max-width: 420px;
}

.table td > .caption {
  display: block;
  overflow-wrap: anywhere;
}

.delivery {
  min-width: 160px;
}

.delivery .field-error {
  margin-top: 4px;
}

.table .numeric {
  font-variant-numeric: tabular-nums;
}

.table .actions {
  position: relative;
  z-index: 1;
  width: 1%;
  text-align: right;
  white-space: nowrap;
}

.table .actions > form {
  display: inline-block;
}

.table tr:has(.row-link):hover {
  background: var(--color-surface-hover);
}

.row-link {
  color: inherit;
  font-weight: 600;
  text-decoration: none;
  overflow-wrap: anywhere;
}

.row-link::after {
  position: absolute;
  inset: 0;
  content: '';
}

.row-link:hover {
  color: var(--color-primary);
}

.item-list > li {
  position: relative;
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 8px 0;
  border-top: 1px solid var(--color-border);
}

.item-list > li:last-child {
  padding-bottom: 0;
}

.pagination {
  min-height: 56px;
  padding: 8px 18px;
  border-top: 1px solid var(--color-border);
}

@media (pointer: coarse) {
  .chip {
    min-height: 44px;
  }
}

@media (max-width: 900px) {
  .search-field:has(~ .account-filter) {
    flex-basis: 100%;
    max-width: none;
  }

  .table {
    font-size: 0.875rem;
  }

  .table th,
  .table td {
    padding-inline: 7px;
  }

  .table .icon-tile {
    width: 32px;
    height: 32px;
    font-size: 0.875rem;
  }
}

/* The table scrolls sideways instead. */
@media (max-width: 640px) {
  .table td {
    max-width: 50vw;
  }
}
