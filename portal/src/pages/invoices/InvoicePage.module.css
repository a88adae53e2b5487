.amount {
  font-size: 1.75rem;
  font-weight: 700;
}
.instructions {
  white-space: pre-line;
}
.lines {
  border-collapse: collapse;
  & :is(th, td) {
    padding: 8px 0;
    font-weight: inherit;
    text-align: left;
    vertical-align: top;
  }
  & td {
    padding-left: 16px;
    text-align: right;
    white-space: nowrap;
  }
  & tbody tr {
    border-bottom: 1px solid var(--divider);
  }
  & tfoot tr:last-child {
    font-weight: 700;
  }
}
