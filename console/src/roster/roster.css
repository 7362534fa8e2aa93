.roster-review {
  min-width: 0;
  margin: 0;
}
/* These tables hold sentences, which wrap on a phone instead of scrolling. */
.roster-review .overflow-auto table {
  min-width: 0;
  table-layout: fixed;
  overflow-wrap: anywhere;
}
.roster-review th {
  white-space: normal;
}
.roster-review th:first-child {
  width: min(25%, 8rem);
}
.roster-columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr));
  column-gap: 1rem;
  overflow-wrap: anywhere;
}
