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
.slip .school {
  margin-bottom: 0.25rem;
  font-weight: 600;
}
.slip .get-app {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 0.75rem;
}
.slip .get-app > :first-child {
  flex: 1 1 8rem;
}
.slip b {
  display: block;
  overflow-wrap: anywhere;
}
.slip img {
  flex: none;
  width: 20mm;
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
    display: block;
  }
  .slip-sheet section {
    display: grid;
    grid-template-columns: 1fr 1fr;
  }
  .slip-sheet section + section {
    break-before: page;
  }
  .slip-sheet h2 {
    grid-column: 1 / -1;
    margin: 0 0 0.5rem;
  }
  .slip-sheet * {
    color: black !important;
  }
  .slip {
    margin: 0;
    padding-block: 0.4rem;
    font-size: 10pt;
  }
}
