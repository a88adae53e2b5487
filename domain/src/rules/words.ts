/** "1 photo", "1,200 photos" */
export const plural = (count: number, one: string, many = `${one}s`) =>
  `${count.toLocaleString('en-US')} ${count === 1 ? one : many}`;

export const showSqft = (sqft: number) => `${sqft.toLocaleString('en-US')} sq ft`;

/** "4.2 MB", in the binary units that the upload limit is stated in. */
export function showBytes(bytes: number) {
  const units = ['bytes', 'KB', 'MB', 'GB'];
  const power = Math.min(Math.floor(Math.log2(Math.max(bytes, 1)) / 10), units.length - 1);
  const size = bytes / 1024 ** power;
  return `${size.toFixed(power > 1 && size < 100 ? 1 : 0)} ${units[power]}`;
}

export const initialsOf = (name: string) =>
  name
    .split(/\s+/)
    .map((word) => [...word][0] ?? '')
    .filter((letter) => letter !== '&')
    .slice(0, 2)
    .join('')
    .toUpperCase();
