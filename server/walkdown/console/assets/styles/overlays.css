.dialog {
  width: min(480px, 100vw - 32px);
  padding: 24px;
  border: 0;
  border-radius: 20px;
  color: var(--color-text);
  box-shadow: var(--shadow-overlay);
  font-size: 0.9375rem;
  text-align: left;
  white-space: normal;
}

.dialog::backdrop {
  background: rgb(13 34 64 / 55%);
}

.dialog h2 {
  font-size: 1.25rem;
  font-weight: 700;
}

.dialog[open],
.toast {
  animation: enter 160ms ease-out;
}

.photo-viewer {
  width: min(1100px, 100vw - 32px);
  padding: 12px;
}

.photo-viewer .row-between {
  padding: 0 0 10px 8px;
}

.photo-viewer img {
  display: block;
  width: 100%;
  height: min(76vh, 800px);
  border-radius: var(--radius-input);
  background: var(--color-text);
  object-fit: contain;
}

.toasts {
  position: fixed;
  right: 16px;
  bottom: 16px;
  z-index: 20;
  display: grid;
  gap: 8px;
  width: max-content;
  max-width: min(520px, 100vw - 32px);
  pointer-events: none;
}

.toast {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 8px;
  border: 1px solid var(--color-border);
  border-radius: 14px;
  background: var(--color-surface);
  box-shadow: var(--shadow-overlay);
  font-weight: 500;
}

.toast .icon-tile {
  width: 36px;
  height: 36px;
}

.toast .icon-button {
  pointer-events: auto;
}

@keyframes enter {
  from {
    transform: translateY(-8px);
  }
}
