import { usePalette } from '../../styles/theme';
import { Glyph, type GlyphProps } from './Glyph';

export type IconName = GlyphProps['name'];

export function Icon({ name, size = 20, color }: Partial<GlyphProps> & { name: IconName }) {
  const { muted } = usePalette();
  return <Glyph name={name} size={size} color={color ?? muted} />;
}

/** Paper's own icons are announced to screen readers as pictures with no name. */
export const paperIcons = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};
