.log {
  display: flex;
  flex-direction: column;
  gap: 8px;
  max-height: min(20rem, 70dvh);
  /* Room for the times that a reply offers. */
  scroll-margin-bottom: 120px;
  overflow-y: auto;
  & article {
    max-width: 88%;
    padding: 8px 12px;
    font-size: 0.9375rem;
  }
  & [data-from='client'] {
    align-self: end;
    border-radius: 16px 16px 4px;
    background: var(--brand);
    color: var(--on-brand);
  }
  & [data-from='assistant'] {
    align-self: start;
    border-radius: 16px 16px 16px 4px;
    background: var(--well);
  }
}
.proposal {
  padding: 12px;
  border: 2px solid var(--brand);
  border-radius: 12px;
  /* At a desk, the quote's own card is right under the chat. */
  @media (width >= 1024px) {
    display: none;
  }
}
.composer input {
  flex: 1;
  min-width: 0;
  min-height: 44px;
  padding: 8px 12px;
  border: 1px solid var(--border);
  border-radius: 8px;
  background: var(--card);
  outline-offset: -1px;
  &::placeholder {
    color: var(--muted);
  }
}
