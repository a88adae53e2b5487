.viewer {
  --brand: var(--on-stage);
  --on-brand: var(--stage);
  width: 100%;
  max-width: none;
  height: 100dvh;
  max-height: none;
  padding: env(safe-area-inset-top) env(safe-area-inset-right) env(safe-area-inset-bottom)
    env(safe-area-inset-left);
  border: 0;
  outline: 0;
  background: var(--stage);
  color: var(--on-stage);
  & > [data-tone] {
    grid-area: stage;
    place-self: start center;
    z-index: 1;
    margin-top: 8px;
  }
  &[open] {
    display: grid;
    grid-template: 'top' auto 'stage' minmax(0, 1fr) 'bottom' auto / minmax(0, 1fr);
  }
}

html:has(.viewer[open]) {
  overflow: hidden;
}

.top {
  padding: 8px 8px 8px 16px;
  & p {
    flex: 1;
    overflow: hidden;
    text-overflow: ellipsis;
    white-space: nowrap;
  }
  & strong {
    margin-right: 8px;
  }
}

.stage {
  grid-area: stage;
  position: relative;
  overflow: hidden;
  touch-action: pinch-zoom;
  user-select: none;
  &[data-zoomed='true'] {
    touch-action: auto;
  }
  & img {
    position: absolute;
    width: 100%;
    height: 100%;
    object-fit: contain;
    background: center / contain no-repeat;
  }
  @media (prefers-reduced-motion: no-preference) {
    &[data-dragging='false'] img {
      transition: translate 0.25s ease-out;
    }
  }
}

.arrows {
  grid-area: stage;
  z-index: 1;
  padding: 0 8px;
  pointer-events: none;
  & button {
    border-radius: 50%;
    background: var(--scrim);
    pointer-events: auto;
  }
  & svg {
    scale: 1.4;
  }
}

.bottom {
  justify-content: center;
  padding: 12px 8px;
}
