.shell {
  display: grid;
  grid-template-columns: 228px minmax(0, 1fr);
  min-height: 100vh;
}

.skip-link {
  position: fixed;
  top: 8px;
  left: 8px;
  z-index: 30;
  transform: translateY(-200%);
}

.skip-link:focus {
  transform: none;
}

.sidebar {
  background: var(--color-sidebar);
  color: var(--color-sidebar-text);
}

.sidebar-content {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  height: 100vh;
  padding: 24px 12px 12px;
  overflow-y: auto;
}

.sidebar :focus-visible {
  outline-color: var(--color-accent);
  outline-offset: -2px;
}

.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  color: #fff;
  font-size: 1.1875rem;
  font-weight: 700;
  text-decoration: none;
}

.sidebar .brand {
  margin: 0 12px 25px;
}

.sidebar-heading {
  margin: 21px 12px 8px;
  font-size: 0.8125rem;
  font-weight: 500;
}

.sidebar-link {
  display: flex;
  align-items: center;
  gap: 10px;
  width: 100%;
  min-height: 40px;
  padding: 0 12px;
  border: 0;
  border-radius: 8px;
  background: none;
  color: inherit;
  font-weight: 500;
  text-decoration: none;
  cursor: pointer;
}

.sidebar-link:hover {
  background: rgb(255 255 255 / 6%);
  color: #fff;
}

.sidebar-link[aria-current] {
  background: rgb(255 255 255 / 12%);
  color: #fff;
}

.sidebar-footer {
  margin-top: auto;
  padding-top: 24px;
}

.sidebar-user {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 14px 8px 8px;
  border-top: 1px solid rgb(255 255 255 / 12%);
}

.sidebar-user .strong {
  color: #fff;
}

.sidebar-user .caption {
  color: inherit;
}

.page {
  display: flex;
  flex-direction: column;
  gap: 16px;
  width: 100%;
  max-width: 1440px;
  margin-inline: auto;
  padding: 24px 30px 40px;
}

.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px 24px;
}

/* The filters wrap one by one, together with the buttons beside them. */
.page-header [role='search'] {
  display: contents;
}

.page-title {
  flex: 1 1 200px;
  min-width: 0;
}

.back-link {
  display: inline-flex;
  align-items: center;
  align-self: start;
  gap: 4px;
  margin: -6px 0 -14px -4px;
  padding: 6px 4px;
  font-size: 0.875rem;
}

.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}

.row {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px;
}

.row-between {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}

.grow {
  flex: 1;
  min-width: 0;
}

.narrow {
  width: 100%;
  max-width: 720px;
}

.columns {
  display: grid;
  grid-template-columns: minmax(0, 1fr) 340px;
  align-items: start;
  gap: 16px;
}

@media (max-width: 1100px) {
  .shell {
    grid-template-columns: 88px minmax(0, 1fr);
  }

  .sidebar-content {
    padding-inline: 6px;
  }

  .sidebar .brand {
    justify-content: center;
    margin-bottom: 16px;
  }

  .sidebar .brand span,
  .sidebar-user .grow {
    display: none;
  }

  .sidebar-user {
    justify-content: center;
  }

  .sidebar-heading {
    margin: 10px 8px 4px;
    padding-top: 10px;
    border-top: 1px solid rgb(255 255 255 / 12%);
    font-size: 0.6875rem;
    text-align: center;
  }

  .sidebar-link {
    flex-direction: column;
    gap: 3px;
    padding: 9px 2px;
    font-size: 0.75rem;
    line-height: 1.2;
    text-align: center;
  }

  .sidebar-link .icon {
    font-size: 1rem;
  }

  .page {
    padding-inline: 20px;
  }
}

@media (max-width: 900px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }
}

@media print {
  .shell {
    display: block;
  }

  .sidebar,
  .back-link,
  .page-header .row {
    display: none;
  }
}
