:root {
  --brand: var(--brand-on-light, #424242);
  --on-brand: #ffffff;
  --brand-tint: color-mix(in srgb, var(--brand) 9%, var(--card));
  --page: #fafafa;
  --card: #ffffff;
  --well: #f0f2f5;
  --divider: #eeeeee;
  --border: #8a8a8a;
  --text: #212121;
  --muted: #616161;
  --success: #256b29;
  --success-tint: #e8f5e8;
  --warning: #9a4a00;
  --warning-tint: #fff3e0;
  --danger: #b71c1c;
  --danger-tint: #ffebee;
  --stage: #000000;
  --on-stage: #ffffff;
  --scrim: rgb(0 0 0 / 55%);
  --shadow: 0 1px 3px rgb(0 0 0 / 16%);
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand: var(--brand-on-dark, #e0e0e0);
    --on-brand: #0b0b0b;
    --page: #121212;
    --card: #1e1e1e;
    --well: #292b2e;
    --divider: #484848;
    --text: #f5f5f5;
    --muted: #bdbdbd;
    --success: #a5d6a7;
    --success-tint: #1a3a1d;
    --warning: #ffa726;
    --warning-tint: #3f2a0c;
    --danger: #ef9a9a;
    --danger-tint: #451a1a;
  }
}

* {
  box-sizing: border-box;
}
body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.4 -apple-system,
    BlinkMacSystemFont,
    'Segoe UI',
    Roboto,
    sans-serif;
  overflow-wrap: anywhere;
}
h1,
h2,
h3,
p,
ul {
  margin: 0;
}
h1 {
  font-size: min(1.75rem, 11.5vw);
  line-height: 1.25;
}
h2,
h3 {
  font-size: 1.125rem;
  font-weight: 600;
}
a {
  color: var(--brand);
}
button,
input,
select,
textarea {
  font: inherit;
  color: inherit;
  accent-color: var(--brand);
}
hr {
  width: 100%;
  margin: 0;
  border: 0;
  border-top: 1px solid var(--divider);
}
svg {
  flex: none;
}
:focus-visible {
  outline: 2px solid var(--brand);
  outline-offset: 2px;
}

/* The few layouts that every page uses. Anything more is a module beside its component. */
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
.inline {
  display: flex;
  align-items: center;
  gap: 8px;
  min-width: 0;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(22rem, 100%), 1fr));
  align-items: start;
  gap: 16px;
}
.snug {
  gap: 8px;
}
.tight {
  gap: 4px;
}
.wrap {
  flex-wrap: wrap;
}
.fill > * {
  flex: auto;
}
.spread {
  justify-content: space-between;
}
.muted {
  color: var(--muted);
}
.small {
  font-size: 0.875rem;
}

[data-tone='neutral'] {
  color: var(--muted);
  background: var(--well);
}
[data-tone='brand'] {
  color: var(--brand);
  background: var(--brand-tint);
}
[data-tone='success'] {
  color: var(--success);
  background: var(--success-tint);
}
[data-tone='warning'] {
  color: var(--warning);
  background: var(--warning-tint);
}
[data-tone='danger'] {
  color: var(--danger);
  background: var(--danger-tint);
}
