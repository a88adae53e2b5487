.empty {
  align-items: center;
  max-width: 480px;
  margin: 0 auto;
  padding: 32px 16px;
  text-align: center;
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
  max-width: 840px;
  margin: 0 auto;
  padding: 16px;
  & div {
    height: 96px;
    border-radius: 16px;
    background: var(--well);
  }
}
