/** The records in the order of these ids, followed by any that are not named. */
export function inOrder<T extends { id: string }>(records: T[], ids: string[]) {
  const places = new Map(ids.map((id, place) => [id, place]));
  const placeOf = ({ id }: T) => places.get(id) ?? ids.length;
  return [...records].sort((a, b) => placeOf(a) - placeOf(b));
}
