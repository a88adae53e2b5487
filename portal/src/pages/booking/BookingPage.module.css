.hero {
  position: relative;
  overflow: hidden;
  padding: 20px 20px 72px;
  border-radius: 16px;
  background: var(--brand);
  color: var(--on-brand);
  & p {
    margin-top: 4px;
  }
  & svg {
    position: absolute;
    right: 0;
    bottom: 0;
    height: 68px;
    fill: currentColor;
    fill-rule: evenodd;
  }
}
.columns {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.chatToCome {
  height: 176px;
  border-radius: 12px;
  background: var(--well);
}
.quote {
  position: sticky;
  background: var(--card);
}
.total strong {
  display: block;
  font-size: 1.375rem;
  line-height: 1.2;
}

@media (width < 1024px) {
  /* What has the focus is kept clear of the quote's bar. */
  :root:has(.quote) {
    scroll-padding-block: 48px 160px;
  }
  .quote {
    bottom: 0;
    gap: 8px;
    margin-inline: -16px;
    padding: 12px 16px max(12px, env(safe-area-inset-bottom));
    border-block: 1px solid var(--divider);
    box-shadow: var(--shadow);
  }
  .quote .itemized {
    display: none;
  }
}

/* With large text, the bar would cover a third of a phone. */
@media (width < 18em) {
  .quote {
    position: static;
  }
  .total button {
    width: 100%;
  }
}

@media (width >= 1024px) {
  .hero {
    padding: 40px 32px;
    & h1 {
      font-size: 2.25rem;
    }
    & p {
      max-width: 440px;
      font-size: 1.125rem;
    }
    & svg {
      height: 124px;
    }
  }
  .columns {
    display: grid;
    grid-template: 'form quote' / minmax(0, 1fr) 380px;
    align-items: start;
    column-gap: 24px;
    &[data-with-chat='true'] {
      grid-template: 'form chat' auto 'form quote' 1fr / minmax(0, 1fr) 380px;
    }
  }
  .form {
    grid-area: form;
  }
  .chat {
    grid-area: chat;
  }
  .quote {
    grid-area: quote;
    top: 16px;
    padding: 16px;
    border-radius: 12px;
    box-shadow: var(--shadow);
  }
  .total p {
    display: none;
  }
  .total button {
    flex: 1;
  }
}
