:root {
  --color-primary: #0b55a8;
  --color-primary-hover: #094789;
  --color-primary-container: #e5effb;
  --color-accent: #f2a516;
  --color-background: #f1f3f8;
  --color-surface: #fff;
  --color-surface-hover: #f7f9fc;
  --color-border: #dfe4ec;
  --color-input-border: #8793a5;
  --color-text: #121a26;
  --color-text-secondary: #566377;
  --color-success: #13743f;
  --color-success-container: #e2f5ea;
  --color-warning: #8f4e00;
  --color-warning-container: #fff1d6;
  --color-warning-fill: #ce8200;
  --color-error: #bc2a1e;
  --color-error-container: #fdeae7;
  --color-sidebar: #0d2240;
  --color-sidebar-text: #c9d6ea;
  --radius-tag: 6px;
  --radius-input: 10px;
  --radius-card: 12px;
  --shadow-card: 0 1px 2px rgb(18 26 38 / 5%);
  --shadow-overlay: 0 12px 32px rgb(13 34 64 / 18%);
  --image-chevron: url("data:image/svg+xml,%3Csvg xmlns='http://www.w3.org/2000/svg' viewBox='0 0 16 16'%3E%3Cpath d='m3.5 6 4.5 4.5L12.5 6' fill='none' stroke='%23566377' stroke-width='1.6' stroke-linecap='round' stroke-linejoin='round'/%3E%3C/svg%3E");
}

*,
*::before,
*::after {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--color-background);
  color: var(--color-text);
  font:
    400 0.9375rem/1.4 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: break-word;
  -webkit-font-smoothing: antialiased;
}

h1,
h2,
p,
ul,
ol,
dl,
dd {
  margin: 0;
}

ul[class],
ol[class] {
  padding: 0;
  list-style: none;
}

h1 {
  font-size: 1.625rem;
  font-weight: 700;
  line-height: 1.2;
  letter-spacing: -0.015em;
}

h2 {
  font-size: 1rem;
  font-weight: 600;
}

a {
  color: var(--color-primary);
  text-underline-offset: 2px;
}

button,
input,
select,
textarea {
  color: inherit;
  font: inherit;
}

:focus-visible {
  outline: 2px solid var(--color-primary);
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentcolor;
  vertical-align: -0.25em;
}

.caption {
  color: var(--color-text-secondary);
  font-size: 0.8125rem;
  font-weight: 500;
}

.muted {
  color: var(--color-text-secondary);
}

.strong {
  font-weight: 600;
}

.text-error {
  color: var(--color-error);
  font-weight: 600;
}

.text-warning {
  color: var(--color-warning);
  font-weight: 600;
}

.prose {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}

.nowrap {
  white-space: nowrap;
}

.truncate {
  overflow: hidden;
  text-overflow: ellipsis;
  white-space: nowrap;
}

.line-clamp {
  display: -webkit-box;
  overflow: hidden;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.text-link {
  font-weight: 600;
  text-decoration: none;
}

.text-link:hover {
  text-decoration: underline;
}

.visually-hidden {
  position: absolute;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}

@media (prefers-reduced-motion: reduce) {
  * {
    animation: none !important;
    transition: none !important;
  }
}
