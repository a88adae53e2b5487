.gallery {
  gap: 24px;
  margin-bottom: 8px;
}

.actions {
  & nav {
    flex: auto;
    gap: 0;
    margin-left: -16px;
  }
  @media (width < 768px) {
    & > * {
      flex: auto;
    }
    & nav {
      width: 100%;
    }
  }
}

.videos {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(min(100%, 420px), 1fr));
  gap: 16px;
  & video {
    width: 100%;
    max-height: 70svh;
    border-radius: 8px;
    background: var(--stage);
  }
}

.fileName {
  flex: 1 6rem;
}

.sizes {
  gap: 8px;
  & button {
    text-align: start;
  }
  & button > span {
    flex: 1;
    padding: 4px 0 4px 8px;
  }
  & small {
    font-weight: 400;
  }
}

.revised {
  width: 100%;
  height: 160px;
  border-radius: 8px;
  background: var(--well);
  object-fit: contain;
}

.sharedPage {
  max-width: 1120px;
  margin: 0 auto;
  padding: 24px 16px;
}

.credit {
  align-items: center;
  padding: 16px 16px 48px;
  text-align: center;
  & img {
    max-width: 160px;
    height: 56px;
    object-fit: contain;
    border-radius: 8px;
    background: white;
  }
}

.share {
  gap: 8px;
  padding-top: 16px;
  border-top: 1px solid var(--divider);
  & code {
    padding: 8px 12px;
    border-radius: 8px;
    background: var(--well);
    font-size: 0.75rem;
    user-select: all;
  }
}
