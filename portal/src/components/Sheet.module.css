.sheet {
  width: 100%;
  max-width: 30rem;
  max-height: 88dvh;
  padding: 0;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  overscroll-behavior: contain;
  & > div {
    padding: 8px 16px max(16px, env(safe-area-inset-bottom));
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
