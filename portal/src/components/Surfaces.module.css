.page {
  width: 100%;
  margin: 0 auto;
  padding: 24px 16px;
}
.section {
  padding: 16px;
  border-radius: 12px;
  background: var(--card);
  box-shadow: var(--shadow);
  & > h2 svg {
    color: var(--brand);
  }
}
.pill {
  flex: none;
  padding: 4px 10px;
  border-radius: 999px;
  font-size: 0.75rem;
  font-weight: 600;
}
.notice {
  padding: 12px 16px;
  border-radius: 8px;
}
.fact {
  align-items: start;
  white-space: pre-line;
  /* Level with the first line. */
  & svg {
    min-height: 1.4em;
  }
}
