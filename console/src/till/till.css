main.till {
  max-width: 68rem;
  margin-inline: auto;
  padding-top: 0.5rem;
}
.till > .heading {
  min-height: 44px;
  margin-bottom: 0.5rem;
}
.till h1 {
  flex: 1 1 6rem;
  overflow: hidden;
  font-size: 1.25rem;
  text-overflow: ellipsis;
  white-space: nowrap;
}
.till > .notice {
  flex-wrap: wrap;
}

/* It fills a phone's screen and the result takes up the slack, so that keys do not move under a finger. */
.counter {
  display: flex;
  flex-direction: column;
  gap: 0.375rem;
  min-height: min(100svh - 4.25rem, 44rem);
  margin-bottom: 1rem;
}
.counter .result {
  display: flex;
  flex: 1;
  flex-direction: column;
  justify-content: center;
  min-height: 8.5rem;
  margin: 0;
  padding: 0.375rem 0.75rem;
  border: 2px solid var(--tone);
  border-radius: 1rem;
  line-height: 1.2;
  text-align: center;
  overflow-wrap: anywhere;
  scroll-margin-top: 4rem;
}
.counter .result.quiet {
  border-color: var(--line);
  background: var(--card);
  color: var(--text);
}
.counter .result:is(.good, .bad) {
  background: var(--tone);
  color: var(--page);
}
.counter .result strong {
  font-size: clamp(2rem, 10vw, 2.75rem);
  line-height: 1.1;
  text-wrap: balance;
}
.counter .result span {
  display: inline-block;
}
.counter .result:is(.good, .bad) small {
  font-size: 1.25rem;
  font-weight: 600;
}
.counter .result p {
  margin: 0.25rem 0 0;
  color: inherit;
  font-size: 1.125rem;
}

.entry {
  display: flex;
  flex-wrap: wrap;
  gap: 0.375rem;
}
.entry label {
  flex: 1 1 6.25rem;
  min-width: 0;
  margin: 0;
  font-size: 0.8125rem;
  white-space: nowrap;
}
.entry :is(.serial, .reference) {
  flex-basis: 8.25rem;
}
.entry .pin {
  flex-basis: 4.25rem;
}
.counter .entry input {
  display: block;
  height: 2.75rem;
  margin: 0;
  padding: 0 0.5rem;
  font-size: 1.125rem;
  font-weight: 600;
}
.entry :is(.serial, .reference) input {
  font-family: var(--pico-font-family-monospace);
  text-transform: uppercase;
}
/* Masked by style: a browser would offer to remember a password field. */
.entry .masked {
  -webkit-text-security: disc;
}
.entry input[aria-current] {
  border-color: var(--link);
  box-shadow: 0 0 0 2px var(--link);
}
.prompt {
  display: grid;
  place-content: center;
  min-height: 2.4em;
  margin: 0;
  font-size: 0.9375rem;
  line-height: 1.2;
  text-align: center;
}
.prompt [role='alert'] {
  color: var(--bad);
}

.keypad {
  display: grid;
  grid-template-columns: repeat(3, minmax(0, 1fr));
  gap: 0.375rem;
}
.keypad button {
  min-height: clamp(48px, 7.8svh, 68px);
  padding: 0;
  line-height: 1.1;
  touch-action: manipulation;
  user-select: none;
}
.keypad .key {
  border-color: var(--line);
  background: var(--card);
  box-shadow: var(--pico-card-box-shadow);
  color: var(--text);
  font-size: 1.75rem;
  transition: none;
}
.keypad button:active {
  background: var(--fill);
  color: var(--pico-primary-inverse);
  scale: 0.96;
}
.keypad .confirm {
  grid-column: span 2;
}

.viewfinder {
  display: block;
  width: 100%;
  aspect-ratio: 1;
  margin-bottom: 1rem;
  border-radius: 0.75rem;
  background: var(--line);
  object-fit: cover;
}
