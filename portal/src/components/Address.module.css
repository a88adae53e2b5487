.address {
  line-height: 1.25;
  & span {
    display: block;
    margin-top: 2px;
    color: var(--muted);
    font-size: max(0.875rem, 0.6em);
    font-weight: 400;
  }
}
