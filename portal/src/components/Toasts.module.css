.toast {
  position: fixed;
  inset: auto 16px 88px;
  z-index: 2;
  width: fit-content;
  max-width: 480px;
  margin: auto;
  padding: 14px 16px;
  border: 0;
  border-radius: 8px;
  background: var(--text);
  color: var(--card);
  pointer-events: none;
}
