main {
  min-width: 0;
  padding: 1.5rem 1rem;
}
main.narrow {
  max-width: 30rem;
  margin-inline: auto;
}
.heading,
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0.5rem;
}
.heading {
  justify-content: space-between;
  margin-bottom: 1rem;
}
.heading > :is(h1, h2) {
  margin: 0;
  overflow-wrap: anywhere;
}
.end .actions {
  justify-content: end;
}
.columns {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(24rem, 100%), 1fr));
  align-items: start;
  column-gap: 1rem;
}

.field {
  max-width: 32rem;
}
.field > label {
  font-size: 0.875rem;
  font-weight: 600;
}
form.inline {
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  column-gap: 0.5rem;
}
form.inline .field {
  flex: 0 1 14rem;
  min-width: 0;
}
form.inline .field:has([name='search'], [name='to'][type='tel']) {
  flex: 1 1 10rem;
  max-width: 36rem;
}
form.inline .actions {
  margin: 1.6875rem 0 1rem;
}
form.inline .notice {
  order: 1;
  width: 100%;
}
.secret {
  font-family: var(--pico-font-family-monospace);
  word-break: break-all;
  resize: none;
}

.facts {
  display: flex;
  flex-wrap: wrap;
  gap: 0.75rem 2rem;
}
.facts:last-child {
  margin-bottom: 0;
}
.facts dt {
  color: var(--muted);
  font-size: 0.875rem;
}
.facts dd {
  margin: 0;
  font-weight: 600;
  overflow-wrap: anywhere;
}

.messages {
  padding: 0;
}
.messages li {
  margin-bottom: 0.5rem;
  padding: 0.75rem 1rem;
  border-radius: 0.75rem;
  background: var(--page);
  list-style: none;
}
.messages li.ours {
  margin-left: 2rem;
  background: color-mix(in srgb, var(--fill) 10%, var(--card));
}
.messages small {
  color: var(--muted);
}
.messages p {
  margin: 0;
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.messages .actions {
  margin-top: 0.5rem;
}

.shell :not(.columns) > article table:where(:has(th:nth-child(5), time)) {
  min-width: 38rem;
}
.shell main article .sums table {
  max-width: 38rem;
}
/* A shadow at the edge shows that a table goes on. The card's colour covers it once the end is in sight. */
.shell .overflow-auto {
  background:
    linear-gradient(var(--card), var(--card)) right / 1rem 100% no-repeat local,
    linear-gradient(to left, color-mix(in srgb, var(--muted) 30%, transparent), transparent) right / 0.75rem
      100% no-repeat;
}
@media (max-width: 30rem) {
  .shell thead th,
  .shell td > small {
    white-space: normal;
  }
}
.shell aside {
  display: flex;
  flex-direction: column;
  gap: 0.25rem;
  padding: 1.5rem 1rem 1rem;
  border: solid var(--line);
  border-width: 0 0 1px;
  background: var(--card);
}
.shell aside > strong {
  font-size: 1.125rem;
}
.shell aside .actions {
  justify-content: space-between;
  margin-top: auto;
}
.shell nav {
  display: flex;
  flex-wrap: wrap;
  justify-content: start;
}
.shell nav a {
  padding: 0.5rem 0.75rem;
  border-radius: 0.75rem;
  color: var(--text);
  text-decoration: none;
}
.shell nav .badge {
  margin-left: 0.5rem;
}
.shell nav a:is(:hover, [aria-current]) {
  background: color-mix(in srgb, var(--fill) 10%, var(--card));
  color: var(--link);
}
.shell nav a[aria-current] {
  font-weight: 600;
}
@media (min-width: 52rem) {
  .shell {
    display: grid;
    grid-template-columns: 14rem minmax(0, 76rem);
  }
  .shell aside {
    position: sticky;
    top: 0;
    height: 100vh;
    overflow-y: auto;
    border-width: 0 1px 0 0;
  }
  .shell nav {
    flex-flow: column;
  }
  .shell main {
    padding-inline: 2rem;
  }
}
