import { createContext, use, type ReactNode } from 'react';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Txt } from './Txt';

/** Where this is true, a section that holds nothing yet is a line on the page instead of a card. */
export const QuietContext = createContext(false);

interface Props {
  title?: string;
  icon?: IconName;
  action?: Action | false;
  /** For a run of `Row`s, which space themselves. */
  rows?: boolean;
  children: ReactNode;
}

/** A white card, with an icon heading if it has a title. */
export function Section({ title, icon, action, rows, children }: Props) {
  const styles = useStyles();
  const palette = usePalette();
  const isQuiet = use(QuietContext);
  return (
    <Stack
      gap={rows || isQuiet ? 'sm' : 'md'}
      style={isQuiet ? styles.quiet : styles.card}
      role={title ? 'group' : undefined}
      aria-label={title}
    >
      {title && (
        <Inline spread wrap>
          <Inline style={styles.heading}>
            {icon && <Icon name={icon} size={22} color={isQuiet ? undefined : palette.primary} />}
            <Txt kind={isQuiet ? 'label' : 'cardTitle'} role="heading" aria-level={2}>
              {title}
            </Txt>
          </Inline>
          {action && (
            <Stack style={styles.action}>
              <Button kind="text" {...action} />
            </Stack>
          )}
        </Inline>
      )}
      {rows ? <Stack gap="none">{children}</Stack> : children}
    </Stack>
  );
}

const useStyles = themedStyles((palette) => ({
  card: {
    padding: space.md,
    borderRadius: radius.section,
    backgroundColor: palette.card,
    boxShadow: palette.shadow,
  },
  quiet: { paddingHorizontal: space.md, paddingVertical: space.xs },
  heading: { flexShrink: 1 },
  action: { marginVertical: -10, marginRight: -space.sm },
}));
