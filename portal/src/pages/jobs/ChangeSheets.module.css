/* It stays in view, over the sheet's padding, while the slots scroll. */
.foot {
  position: sticky;
  bottom: 0;
  margin: 0 -16px -16px;
  padding: 12px 16px;
  border-top: 1px solid var(--divider);
  background: var(--card);
}
