.cards {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(min(18rem, 100%), 1fr));
  gap: 16px;
}

.card {
  display: flex;
  flex-direction: column;
  gap: 8px;
  overflow: hidden;
  padding: 16px;
  border-radius: 16px;
  background: var(--card);
  box-shadow: var(--shadow);
  color: inherit;
  text-decoration: none;
  &:hover,
  &:active {
    box-shadow: 0 0 0 2px var(--brand);
  }
  /* Footers line up across a row. */
  & > :last-child {
    margin-top: auto;
    padding-top: 4px;
  }
}
