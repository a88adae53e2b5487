.cover {
  position: relative;
  display: grid;
  align-content: end;
  background: var(--stage);
  color: var(--on-stage);
  &:has(img) {
    min-height: clamp(280px, min(100vw, 72svh), 820px);
  }
  & img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: cover;
    background: center / cover no-repeat;
  }
}

.caption {
  position: relative;
  /* In line with the widest page's content. */
  padding: 96px max(16px, 50% - 544px) clamp(16px, 3vw, 40px);
  background: linear-gradient(transparent, var(--scrim) min(70%, 160px));
  text-shadow: 0 1px 12px var(--scrim);
  & h1 {
    font-size: clamp(min(1.75rem, 11.5vw), 4.5vw, 3.25rem);
    line-height: 1.1;
    letter-spacing: -0.02em;
  }
  & h1 span {
    margin-top: 4px;
    color: inherit;
    font-size: clamp(1rem, 2vw, 1.375rem);
    line-height: 1.3;
    letter-spacing: 0;
  }
  & p {
    margin-top: 8px;
    font-size: 0.875rem;
  }
}
