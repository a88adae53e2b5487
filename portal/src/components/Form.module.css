.field {
  & label {
    font-size: 0.875rem;
    font-weight: 600;
  }
  & input,
  & textarea {
    width: 100%;
    min-height: 48px;
    padding: 12px;
    border: 1px solid var(--border);
    border-radius: 8px;
    background: var(--card);
    resize: vertical;
    outline-offset: -1px;
  }
  & [aria-invalid='true'] {
    border-color: var(--danger);
    outline-color: var(--danger);
  }
  & p {
    font-size: 0.875rem;
    color: var(--muted);
  }
  & p[role='alert'] {
    color: var(--danger);
  }
}
