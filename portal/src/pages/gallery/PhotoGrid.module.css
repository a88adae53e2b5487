.bar {
  position: sticky;
  top: 0;
  z-index: 1;
  min-height: 60px;
  background: var(--page);
  & h2 {
    flex: 1;
    font-size: min(1.125rem, 7vw);
  }
}

/* Rows that fill the width with nothing cropped: each tile grows in step with its shape. */
.grid {
  --row: clamp(84px, 17vw, 200px);
  display: flex;
  flex-wrap: wrap;
  align-items: start;
  gap: clamp(4px, 1vw, 8px);
  /* Takes up the last row's spare room. */
  &::after {
    content: '';
    flex: 100000 var(--row);
  }
}

.tile {
  content-visibility: auto;
  position: relative;
  flex: calc(var(--aspect) * 100) 1 calc(var(--aspect) * var(--row));
  min-width: 44px;
  max-height: 80svh;
  aspect-ratio: var(--aspect);
  padding: 0;
  overflow: hidden;
  border: 0;
  border-radius: 8px;
  background: var(--well);
  cursor: zoom-in;
  scroll-margin-top: 68px;

  & > * {
    position: absolute;
  }
  & img {
    inset: 0;
    width: 100%;
    height: 100%;
    border-radius: inherit;
    object-fit: cover;
    @media (prefers-reduced-motion: no-preference) {
      transition: scale 0.25s;
    }
  }
  & svg {
    inset: 8px auto auto 8px;
    padding: 3px;
    border: 2px solid var(--on-stage);
    border-radius: 50%;
    background: var(--scrim);
    color: transparent;
  }
  & span {
    inset: auto auto 8px 8px;
    font-size: min(0.75rem, 3.75vw);
  }

  @media (hover: hover) {
    &:hover img {
      scale: 1.03;
    }
  }
  &[aria-pressed] {
    cursor: pointer;
  }
  &[aria-pressed='true'] {
    background: var(--brand-tint);
    & img {
      scale: 0.9;
    }
    & svg {
      background: var(--brand);
      color: var(--on-brand);
    }
  }
}
