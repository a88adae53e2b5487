import { useMembership } from '../../hooks/useMembership';
import { useWaitingMoves } from '../../hooks/useMoves';
import { useNow } from '../../hooks/useNow';
import { useWidth } from '../../hooks/useWidth';
import { useGo } from '../../navigation/screen';
import { radius, space, usePalette } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Icon } from '../common/Icon';
import { Inline, Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import { glancesAt, type Glance } from './glances';
import { useTodaysBriefing } from './useTodaysBriefing';

const only = (detail: string): Glance[] => [{ icon: 'weather-sunset-up', title: 'Today', detail }];

function useGlances() {
  const { company } = useMembership();
  const { data, error } = useTodaysBriefing();
  const withMoves = useWaitingMoves();
  const now = useNow();
  if (!data) return only(error ? 'Your briefing did not load' : 'Getting your briefing…');
  const glances = glancesAt({ ...data, route: data.route.map(withMoves) }, company, now);
  return glances.length > 0 ? glances : only('Nothing is scheduled');
}

/** The briefing at a glance, on top of the home screen. */
export function BriefingStrip() {
  const go = useGo();
  const styles = useStyles();
  const color = usePalette().tones.info.text;
  const { isPhone, isDesk } = useWidth();
  const glances = useGlances().slice(0, isPhone ? 1 : isDesk ? 3 : 2);
  return (
    <Touchable
      aria-label={['Briefing', ...glances.flatMap(({ title, detail }) => [title, detail])].join(
        '. ',
      )}
      onPress={() => go.navigate('Briefing')}
      style={styles.strip}
    >
      {glances.map(({ icon, title, detail }) => (
        <Inline key={icon} fill>
          <Icon name={icon} size={24} color={color} />
          <Stack fill gap="none">
            <Txt kind="small" bold numberOfLines={1}>
              {title}
            </Txt>
            <Txt kind="caption" numberOfLines={2}>
              {detail}
            </Txt>
          </Stack>
        </Inline>
      ))}
      <Icon name="chevron-right" color={color} />
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  strip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    marginHorizontal: space.md,
    marginTop: space.sm,
    padding: space.sm,
    paddingLeft: 12,
    borderRadius: radius.section,
    backgroundColor: palette.tones.info.tint,
  },
}));
