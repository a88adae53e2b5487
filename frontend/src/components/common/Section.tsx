import type { ReactNode } from 'react';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Button, type Action } from './Button';
import { Icon, type IconName } from './Icon';
import { Inline, Stack } from './Stack';
import { Txt } from './Txt';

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
  return (
    <Stack
      gap={rows ? 'sm' : 'md'}
      style={styles.card}
      role={title ? 'group' : undefined}
      aria-label={title}
    >
      {title && (
        <Inline spread>
          <Inline fill>
            {icon && <Icon name={icon} size={22} color={palette.primary} />}
            <Txt kind="cardTitle" role="heading" aria-level={2}>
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
  action: { marginVertical: -10, marginRight: -space.sm },
}));
