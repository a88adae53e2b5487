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
.sheet {
  width: 100%;
  max-width: 480px;
  max-height: 88dvh;
  padding: 8px 16px 16px;
  border: 0;
  border-radius: 16px;
  background: var(--card);
  color: var(--text);
  &::backdrop {
    background: var(--scrim);
  }
  @media (width < 768px) {
    max-width: none;
    margin-bottom: 0;
    border-radius: 16px 16px 0 0;
  }
}
.toast {
  inset: auto 16px 88px;
  max-width: 480px;
  padding: 14px 16px;
  border: 0;
  border-radius: 8px;
  background: var(--text);
  color: var(--card);
}
