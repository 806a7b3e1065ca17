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

/* Beside the first line of a long title. */
.page-header > .row {
  align-self: start;
  min-height: 52px;
}

.page-header > .row:not(:has(*)) {
  display: none;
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

  .page {
    padding-inline: 20px;
  }
}

@media (max-width: 900px) {
  .columns {
    grid-template-columns: minmax(0, 1fr);
  }

  /* The buttons move below a title that needs the width. */
  .page-title:not(:has(.truncate)) {
    flex-basis: auto;
  }
}

@media (max-width: 640px) {
  .shell {
    display: block;
  }

  .page {
    padding-inline: 12px;
  }
}

@media print {
  .shell {
    display: block;
  }

  .sidebar,
  .back-link,
  .page-header .row,
  .page .button,
  .toasts {
    display: none;
  }
}
