.frame {
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  & > header {
    border-top: 4px solid var(--brand);
    background: var(--card);
    box-shadow: var(--shadow);
  }
  & > main {
    flex: 1;
  }
  & > footer {
    justify-content: center;
    gap: 8px 24px;
    padding: 24px 16px;
    text-align: center;
  }
}

.bar {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  max-width: 1120px;
  margin: 0 auto;
  padding: 0 16px;
  & nav {
    display: flex;
    font-size: min(1rem, 7vw);
    line-height: 1.2;
    text-align: center;
    overflow-wrap: normal;
    @media (width < 768px) {
      order: 1;
      width: 100%;
    }
  }
  & nav a {
    flex: auto;
    display: grid;
    place-items: center;
    min-height: 48px;
    padding: 0 16px;
    border-bottom: 3px solid transparent;
    color: var(--muted);
    font-weight: 600;
    text-decoration: none;
    @media (width < 768px) {
      padding: 4px 8px;
    }
    @media (width >= 768px) {
      min-height: 64px;
    }
    &[aria-current] {
      border-color: var(--brand);
      color: var(--brand);
    }
  }
}

.brand {
  flex: 1 1 160px;
  gap: 12px;
  min-height: 56px;
  color: inherit;
  font-size: min(1.125rem, 7.5vw);
  font-weight: 700;
  text-decoration: none;
  & span {
    display: -webkit-box;
    -webkit-box-orient: vertical;
    -webkit-line-clamp: 2;
    overflow: hidden;
    line-height: 1.2;
  }
  /* Most logos are drawn for a white ground. */
  & img {
    max-width: 220px;
    height: 40px;
    object-fit: contain;
    border-radius: 8px;
    background: white;
  }
}
