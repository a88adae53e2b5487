.sheet {
  --bottom: max(16px, env(safe-area-inset-bottom));
  width: 100%;
  max-width: 30rem;
  max-height: 88dvh;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  box-shadow: 0 0 0 1px var(--divider);
  scroll-padding-bottom: 5rem;
  overscroll-behavior: contain;
  & > div {
    padding: 8px 16px var(--bottom);
  }
  &::backdrop {
    background: var(--scrim);
  }
  @media (width < 768px) {
    max-width: none;
    margin-bottom: 0;
    border-radius: 16px 16px 0 0;
  }
}

.foot {
  position: sticky;
  bottom: 0;
  margin: 0 -16px calc(-1 * var(--bottom));
  padding: 12px 16px var(--bottom);
  border-top: 1px solid var(--divider);
  background: var(--card);
}
