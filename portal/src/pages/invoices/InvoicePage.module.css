.amount {
  font-size: 1.75rem;
  font-weight: 700;
}
.instructions {
  white-space: pre-line;
}
