.steps {
  margin: 0;
  padding: 0;
  list-style: none;
  & li {
    position: relative;
    display: flex;
    gap: 16px;
  }
  & li:not(:last-child) {
    padding-bottom: 24px;
    &::before {
      content: '';
      position: absolute;
      inset: 44px auto 4px 19px;
      border-left: 2px solid var(--divider);
    }
    &[data-done='true']::before {
      border-color: var(--brand);
    }
  }
}

.mark {
  flex: none;
  display: grid;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
  background: var(--well);
  color: var(--muted);
  [data-done='true'] > & {
    background: var(--brand-tint);
    color: var(--brand);
  }
  [aria-current] > & {
    background: var(--brand);
    color: var(--on-brand);
  }
}
