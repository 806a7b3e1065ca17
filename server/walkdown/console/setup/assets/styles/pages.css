.name-cell {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 40px;
  overflow-wrap: anywhere;
}

.table td:has(> .name-cell) {
  min-width: 240px;
  max-width: 420px;
}

.text-cell {
  min-width: 116px;
  overflow-wrap: anywhere;
}

.template-actions {
  display: flex;
  gap: 2px;
}

.form-columns,
.settings {
  max-width: 1076px;
}

.divider {
  width: 100%;
  margin: 2px 0;
  border: 0;
  border-top: 1px solid var(--color-border);
}

.notes {
  display: grid;
  gap: 12px;
  color: var(--color-text-secondary);
  font-size: 0.875rem;
}

.notes li {
  display: flex;
  gap: 10px;
  min-width: 0;
}

.notes .icon {
  margin-top: 1px;
  color: var(--color-primary);
}

.card-footer {
  padding: 14px 18px;
  border-top: 1px solid var(--color-border);
}

.settings {
  gap: 20px;
  padding: 24px;
}

.settings-group {
  display: grid;
  grid-template-columns: 260px minmax(0, 1fr);
  gap: 16px 56px;
}

.settings-group .muted {
  margin-top: 4px;
  font-size: 0.875rem;
}

.account-sets {
  margin-top: 2px;
}

.due-dates {
  gap: 12px;
  margin-top: -10px;
}

.due-weekday {
  width: 32px;
}

/* Fields that apply only to one value of another field. */
form:has(#has_login:not(:checked)) .when-has-login,
form:has([name='channel'][value='email']:not(:checked)) .when-email,
form:has([name='channel'][value='sms']:not(:checked)) .when-sms,
form:has([value='weekly']:not(:checked)) .when-weekly {
  display: none;
}

@media (max-width: 900px) {
  .settings-group {
    grid-template-columns: minmax(0, 1fr);
  }
}
