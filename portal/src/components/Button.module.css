.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-width: 44px;
  min-height: 44px;
  padding: 0;
  border: 1px solid transparent;
  border-radius: 12px;
  background: none;
  color: var(--brand);
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
  overflow-wrap: normal;

  &:has(span) {
    padding: 8px 16px;
  }
  &[data-kind='filled'] {
    background: var(--brand);
    color: var(--on-brand);
  }
  &[data-kind='danger'] {
    background: var(--danger);
    color: var(--on-brand);
  }
  &[data-kind='outlined'] {
    border-color: var(--border);
  }
  &:hover,
  &:active {
    box-shadow: inset 0 0 0 100px color-mix(in srgb, currentColor 8%, transparent);
  }
  &:disabled {
    opacity: 0.45;
    box-shadow: none;
    cursor: default;
  }
  &[aria-busy='true'] svg {
    animation: spin 0.8s linear infinite;
  }
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
