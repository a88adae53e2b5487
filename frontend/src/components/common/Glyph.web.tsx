import outlines from '../../../assets/glyphs.json';
import type { GlyphProps } from './Glyph';

// The font has over 7,000 icons, so a browser is sent only the outlines in use.
export function Glyph({ name, size, color }: GlyphProps) {
  return (
    <svg aria-hidden viewBox="0 0 24 24" width={size} height={size} style={{ flexShrink: 0 }}>
      <path d={outlines[name]} fill={color} />
    </svg>
  );
}
