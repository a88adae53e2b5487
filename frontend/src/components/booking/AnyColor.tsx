export interface AnyColorProps {
  value: string;
  onChange(color: string): void;
}

/** React Native has no colour picker, so a phone offers the swatches alone. */
export function AnyColor(_props: AnyColorProps) {
  return null;
}
