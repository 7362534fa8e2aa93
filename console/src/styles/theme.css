/* The app's colours and shapes, as LOOK.md gives them, laid over Pico. The selector outweighs Pico's own. */
:root:not([data-theme]):not(.pico) {
  --page: light-dark(#f9fafb, #111827);
  --card: light-dark(#ffffff, #1f2937);
  --line: light-dark(#e5e7eb, #374151);
  --text: light-dark(#111827, #f9fafb);
  --muted: light-dark(#5b6472, #aeb5c0);
  --link: light-dark(#1d4ed8, #93c5fd);
  --fill: #2563eb;
  --good: light-dark(#166534, #4ade80);
  --warning: light-dark(#92400e, #fbbf24);
  --bad: light-dark(#b91c1c, #fca5a5);

  --pico-font-size: 100%;
  --pico-border-radius: 0.75rem;
  --pico-form-element-spacing-vertical: 0.6rem;
  --pico-background-color: var(--page);
  --pico-color: var(--text);
  --pico-h1-color: var(--text);
  --pico-h2-color: var(--text);
  --pico-muted-color: var(--muted);
  --pico-primary: var(--link);
  --pico-primary-hover: var(--link);
  --pico-primary-background: var(--fill);
  --pico-primary-hover-background: #1d4ed8;
  --pico-primary-focus: #3b82f6;
  --pico-card-background-color: var(--card);
  --pico-card-box-shadow: 0 1px 3px rgb(0 0 0 / 6%);
  --pico-table-border-color: var(--line);
  --pico-form-element-background-color: var(--card);
  --pico-form-element-border-color: light-dark(#8b93a1, #6b7280);
  --pico-del-color: var(--bad);
  --pico-modal-overlay-background-color: rgb(17 24 39 / 55%);
  --pico-modal-overlay-backdrop-filter: none;
}

h1 {
  font-size: 1.5rem;
}
h2 {
  font-size: 1.125rem;
}
article {
  min-width: 0;
  padding: 1.25rem;
  border: 1px solid var(--line);
  border-radius: 1rem;
}
article > :last-child {
  margin-bottom: 0;
}
dialog {
  text-align: left;
  white-space: normal;
}
dialog > article {
  max-width: 32rem;
}

button,
button[type] {
  margin: 0;
  font-weight: 600;
}
button:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}
button.small {
  padding: 0.3rem 0.75rem;
  font-size: 0.875rem;
}
td button.small {
  white-space: nowrap;
}
a.button {
  padding: var(--pico-form-element-spacing-vertical) var(--pico-form-element-spacing-horizontal);
  border: 1px solid;
  border-radius: var(--pico-border-radius);
  font-weight: 600;
  text-decoration: none;
}
button.danger {
  --pico-background-color: #dc2626;
  --pico-border-color: #dc2626;
}
@media (pointer: coarse) {
  button.small {
    min-height: 44px;
  }
}

[type='checkbox'] {
  border-radius: 0.25rem;
}

th,
td {
  padding: 0.5rem 1rem 0.5rem 0;
  background: none;
  font-variant-numeric: tabular-nums;
}
thead th {
  --pico-border-width: 1px;
  color: var(--muted);
  font-size: 0.875rem;
  white-space: nowrap;
}
:is(th, td):last-child {
  padding-right: 4px;
}
td > small {
  display: block;
  color: var(--muted);
}
td {
  max-width: 24rem;
}
select {
  text-overflow: ellipsis;
}
time,
.unbroken {
  white-space: nowrap;
}
.end {
  text-align: right;
  white-space: nowrap;
}

.muted {
  color: var(--muted);
}
.good {
  --tone: var(--good);
}
.warning {
  --tone: var(--warning);
}
.bad {
  --tone: var(--bad);
}
.quiet {
  --tone: var(--muted);
}
.badge,
.notice,
.result {
  background: color-mix(in srgb, var(--tone) 10%, var(--card));
  color: var(--tone);
}
.badge {
  padding: 0.125rem 0.6rem;
  border-radius: 1rem;
  font-size: 0.8125rem;
  font-weight: 600;
  white-space: nowrap;
}
.notice {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 1rem;
  margin-bottom: 1rem;
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
}
