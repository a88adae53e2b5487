.picker {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 290px), 1fr));
  gap: 8px 24px;
}
.days,
.slots {
  display: grid;
  & button {
    min-height: 44px;
    padding: 0;
    border: 2px solid transparent;
    border-radius: 12px;
    background: var(--brand-tint) padding-box;
    color: var(--brand);
    font-weight: 600;
    white-space: nowrap;
    cursor: pointer;
    &:enabled:hover,
    &:enabled:active {
      border-color: var(--brand);
    }
    &[aria-pressed='true'] {
      background-color: var(--brand);
      color: var(--on-brand);
    }
    &:disabled {
      background: none;
      color: var(--border);
      font-weight: 400;
      cursor: default;
    }
  }
}
.days {
  grid-template-columns: repeat(7, 1fr);
  /* Into the card's padding, so that a day is 44 wide on a 360 px phone. */
  margin-inline: -6px;
  font-size: min(1rem, 7vw);
  text-align: center;
  & button small {
    display: block;
    font-size: 0.6875em;
    line-height: 1;
  }
  & [aria-current] {
    text-decoration: underline 2px;
    text-underline-offset: 4px;
  }
}
.slots {
  grid-template-columns: repeat(auto-fill, minmax(min(5.75rem, 48%), 1fr));
  gap: 4px;
  font-size: 0.875rem;
  & > strong {
    grid-column: 1 / -1;
    padding-block: 10px 4px;
    font-size: 1rem;
  }
}
