import { View, type ViewProps } from 'react-native';
import { space } from '../../styles/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space | 'none';
  /** Takes the room that is left. */
  fill?: boolean;
}

const spacing = ({ gap, fill }: Props) => ({
  gap: gap && gap !== 'none' ? space[gap] : 0,
  ...(fill && { flex: 1 }),
});

/** Children from top to bottom. */
export function Stack({ gap = 'md', fill, style, ...props }: Props) {
  return <View {...props} style={[spacing({ gap, fill }), style]} />;
}

interface InlineProps extends Props {
  wrap?: boolean;
  /** Pushes the first and last child apart. */
  spread?: boolean;
  top?: boolean;
}

/** Children side by side. */
export function Inline({ gap = 'sm', fill, wrap, spread, top, style, ...props }: InlineProps) {
  const row = {
    flexDirection: 'row',
    alignItems: top ? 'flex-start' : 'center',
    flexWrap: wrap ? 'wrap' : 'nowrap',
    justifyContent: spread ? 'space-between' : 'flex-start',
  } as const;
  return <View {...props} style={[row, spacing({ gap, fill }), style]} />;
}
