// In a browser, the icons load their font only if this has been imported.
import 'expo-font';
import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ComponentProps } from 'react';
import { usePalette } from '../../styles/theme';

export type IconName = ComponentProps<typeof MaterialDesignIcons>['name'];

export function Icon({
  name,
  size = 20,
  color,
}: {
  name: IconName;
  size?: number;
  color?: string;
}) {
  const palette = usePalette();
  // It holds its place until the font arrives, so that nothing shifts then.
  const box = { width: size, height: size, lineHeight: size };
  return (
    <MaterialDesignIcons
      aria-hidden
      style={box}
      name={name}
      size={size}
      color={color ?? palette.muted}
    />
  );
}

/** Paper's own icons are announced to screen readers as pictures with no name. */
export const paperIcons = {
  icon: ({ name, size, color }: { name: string; size: number; color?: string }) => (
    <Icon name={name as IconName} size={size} color={color} />
  ),
};
