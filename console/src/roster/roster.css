.roster-review {
  min-width: 0;
  margin: 0;
}
/* These tables hold sentences, which wrap on a phone instead of scrolling. */
.shell .roster-review .overflow-auto table {
  min-width: 0;
  table-layout: fixed;
  overflow-wrap: anywhere;
}
.roster-review th {
  white-space: normal;
}
.roster-review th:first-child {
  width: min(5.5rem, 24vw);
}
.roster-columns {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(15rem, 100%), 1fr));
  column-gap: 1rem;
  margin-top: 0.75rem;
  overflow-wrap: anywhere;
}
