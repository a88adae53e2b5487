.summary {
  gap: 8px;
  & dl {
    margin: 4px 0 0;
    padding-top: 4px;
    border-top: 1px solid var(--divider);
  }
  & dl div {
    display: flex;
    justify-content: space-between;
    padding-top: 8px;
    &[data-total] {
      font-size: 1.125rem;
      font-weight: 700;
    }
  }
  & dd {
    margin-left: 16px;
    white-space: nowrap;
  }
}
