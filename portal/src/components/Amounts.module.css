.amounts {
  margin: 0;
  & > div {
    display: flex;
    flex-wrap: wrap;
    column-gap: 16px;
  }
  & [data-strong='true'] {
    font-size: 1.125rem;
    font-weight: 700;
  }
  /* With large text, the amount drops under its label before words break. */
  & dt {
    flex: 1 5rem;
  }
  & dd {
    margin-left: auto;
  }
}
