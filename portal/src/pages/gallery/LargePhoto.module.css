.spinner {
  position: absolute;
  inset: 0;
  width: 40px;
  height: 40px;
  margin: auto;
  border: 4px solid var(--border);
  border-top-color: var(--on-stage);
  border-radius: 50%;
  animation: spin 0.8s linear infinite;
}

@keyframes spin {
  to {
    rotate: 1turn;
  }
}
