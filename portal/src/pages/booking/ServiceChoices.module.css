.choices {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 210px), 1fr));
  gap: 8px;
}
.choice {
  display: grid;
  grid-template-columns: auto 1fr;
  gap: 12px;
  padding: 12px;
  border: 2px solid var(--divider);
  border-radius: 12px;
  cursor: pointer;
  transition:
    border-color 0.15s,
    background-color 0.15s;
  & input {
    width: 20px;
    height: 20px;
    margin: 1px 0 0;
  }
  &:hover,
  &:active {
    border-color: var(--border);
  }
  &:has(:checked) {
    border-color: var(--brand);
    background: var(--brand-tint);
  }
}
.terms {
  margin-top: auto;
  & strong {
    color: var(--brand);
  }
}
