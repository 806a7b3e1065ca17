/* Pages without the sidebar: sign-in, and errors for a visitor who is not signed in. */
.standalone {
  --top-padding: max(40px, 14vh);

  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 28px;
  min-height: 100vh;
  padding: var(--top-padding) 16px 40px;
  background: linear-gradient(var(--color-sidebar) 0 0) top / 100%
    calc(var(--top-padding) + 184px) no-repeat;
}

.standalone .brand {
  gap: 14px;
  font-size: 1.75rem;
}

.standalone .card {
  gap: 20px;
  width: min(440px, 100%);
  padding: 32px;
  border-radius: 20px;
  box-shadow: var(--shadow-overlay);
}

.standalone .empty-state {
  padding: 8px 0;
}
