/* Keeps a focused control clear of the sticky header and the undo bar. */
html:has(.editor-header) {
  scroll-padding-block: 96px 80px;
}

html:has(.editor-banner) {
  scroll-padding-top: 176px;
}

.editor-header {
  position: sticky;
  top: 0;
  z-index: 5;
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 12px;
  margin: -12px -4px 0;
  padding: 12px 4px 16px;
  background: var(--color-background);
}

.page:has(.editor-header) .back-link {
  position: relative;
  z-index: 6;
}

.editor-banner {
  flex-wrap: wrap;
  align-items: center;
  padding-block: 8px;
}

.editor-banner > .grow {
  flex-basis: 280px;
}

.editor-columns {
  grid-template-columns: minmax(0, 1fr) 288px;
}

.editor-aside {
  position: sticky;
  top: 82px;
  max-height: calc(100vh - 106px);
}

#template-editor:has(.editor-banner) .editor-aside {
  top: 152px;
  max-height: calc(100vh - 176px);
}

.outline {
  gap: 8px;
  min-height: 0;
  padding-bottom: 10px;
}

.outline-list {
  margin-inline: -8px;
  overflow-y: auto;
}

.outline-link {
  display: flex;
  align-items: center;
  gap: 8px;
  width: 100%;
  min-height: 36px;
  padding: 0 8px;
  border: 0;
  border-radius: 8px;
  outline-offset: -2px;
  background: none;
  font-size: 0.875rem;
  font-weight: 500;
  text-align: left;
  cursor: pointer;
}

.outline-link:hover {
  background: var(--color-primary-container);
  color: var(--color-primary);
}

.outline-number {
  min-width: 18px;
  font-variant-numeric: tabular-nums;
}

.shortcuts {
  display: grid;
  gap: 10px;
  margin-inline: 4px;
}

.shortcuts kbd {
  padding: 1px 6px;
  border: 1px solid var(--color-border);
  border-radius: var(--radius-tag);
  background: var(--color-surface);
  font: inherit;
  font-size: 0.75rem;
  font-weight: 600;
}

.button-dashed {
  min-height: 52px;
  border: 1.5px dashed var(--color-input-border);
  color: var(--color-primary);
}

.button-dashed:hover {
  border-color: currentcolor;
  background: var(--color-primary-container);
}

.undo-bar {
  position: fixed;
  bottom: 24px;
  left: 50%;
  z-index: 10;
  display: flex;
  align-items: center;
  gap: 4px;
  padding: 8px 8px 8px 18px;
  border: 1px solid var(--color-border);
  border-radius: 14px;
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
  font-weight: 500;
  transform: translateX(-50%);
}

.undo-bar .button {
  margin-left: 16px;
}

@media (max-width: 1000px) {
  .editor-columns {
    grid-template-columns: minmax(0, 1fr);
  }

  /* The outline becomes a scrolling row above the questions. */
  .editor-aside {
    display: contents;
  }

  .outline {
    order: -1;
  }

  .outline-list {
    display: flex;
    gap: 8px;
    margin: 0 0 8px;
  }

  .outline-link {
    max-width: 260px;
    padding-inline: 12px;
    border: 1px solid var(--color-border);
    border-radius: 22px;
  }

  .outline-number {
    display: none;
  }
}

@media (pointer: coarse) {
  .outline-link {
    min-height: 44px;
  }

  .shortcuts {
    display: none;
  }
}
