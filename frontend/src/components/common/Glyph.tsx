import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type outlines from '../../../assets/glyphs.json';

export interface GlyphProps {
  /** For one that is not listed yet, write its name and run `npx tsx dev/glyphs.ts`. */
  name: keyof typeof outlines;
  size: number;
  color: string;
}

export function Glyph(props: GlyphProps) {
  const box = { width: props.size, height: props.size, lineHeight: props.size };
  return <MaterialDesignIcons aria-hidden style={box} {...props} />;
}
