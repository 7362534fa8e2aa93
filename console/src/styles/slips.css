.slip {
  margin-bottom: 0.5rem;
  padding: 0.75rem 1rem;
  border: 1px dashed var(--muted);
  break-inside: avoid;
}
.slip .facts {
  margin: 0.5rem 0;
}
.slip dd {
  font-family: var(--pico-font-family-monospace);
  font-size: 1.125rem;
}
.slip small {
  display: block;
}
.slip-sheet {
  display: none;
}

@media print {
  :root:not([data-theme]):not(.pico) {
    color-scheme: light;
    background: none;
  }
  body:has(.slip-sheet) > #root,
  .shell aside {
    display: none;
  }
  .slip-sheet {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
  .slip {
    margin: 0;
  }
}
