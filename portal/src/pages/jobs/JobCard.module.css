.picture {
  display: grid;
  place-items: center;
  width: calc(100% + 32px);
  aspect-ratio: 3 / 2;
  margin: -16px -16px 8px;
  object-fit: cover;
  background: var(--well);
  color: var(--border);
}

/* In a single column there is no row of pictures to keep level. */
@media (width < 39rem) {
  div.picture {
    display: none;
  }
}

.leaf {
  flex: none;
  align-self: start;
  width: 3rem;
  margin-right: 4px;
  padding: 6px 0;
  border-radius: 12px;
  background: var(--brand);
  color: var(--on-brand);
  font-size: 0.75rem;
  line-height: 1.15;
  text-align: center;
  text-transform: uppercase;
  & strong {
    display: block;
    font-size: 1.375rem;
  }
}
