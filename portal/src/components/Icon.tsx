/** `path` is an icon from @mdi/js. */
export function Icon({ path, size = 20 }: { path: string; size?: number }) {
  // It grows with the text, by half as much.
  const side = `calc(${size / 2}px + ${size / 32}rem)`;
  return (
    <svg aria-hidden style={{ width: side, height: side }} viewBox="0 0 24 24">
      <path d={path} fill="currentColor" />
    </svg>
  );
}
