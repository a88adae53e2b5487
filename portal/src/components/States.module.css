.empty {
  align-items: center;
  max-width: 480px;
  margin: 0 auto;
  padding: 32px 16px;
  text-align: center;
  :global(#root) > & {
    margin-top: 20vh;
  }
  & h2 {
    font-size: 1.375rem;
  }
}
.disc {
  display: grid;
  place-items: center;
  width: 96px;
  height: 96px;
  border-radius: 50%;
}
.skeleton {
  width: 100%;
  max-width: 1120px;
  margin: 0 auto;
  padding: 24px 16px;
  :global(.stack) > & {
    padding: 0;
  }
  & div {
    height: 96px;
    border-radius: 16px;
    background: var(--well);
  }
}
