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

/* A rail of icons with short labels. */
@media (max-width: 1100px) {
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
}

/* A bar above the page, which scrolls sideways. */
@media (max-width: 640px) {
  .sidebar-content,
  .sidebar nav,
  .sidebar-footer {
    display: flex;
    flex-direction: row;
    align-items: center;
    height: auto;
    margin: 0;
    padding: 0;
  }

  .sidebar-content {
    padding: 6px;
  }

  .sidebar .brand {
    margin: 0 10px;
  }

  .sidebar-heading,
  .sidebar-user {
    display: none;
  }

  .sidebar-link {
    padding-inline: 10px;
    white-space: nowrap;
  }
}
