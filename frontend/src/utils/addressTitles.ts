/** An address as a card's headings: the street, and under it the rest. */
export function addressTitles(address: string) {
  const [street, ...rest] = address.split(', ');
  return { title: street ?? address, subtitle: rest.join(', ') };
}
