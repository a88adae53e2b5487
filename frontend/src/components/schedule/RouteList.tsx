import { showLeg, showShortfall, showSpan, type DriveLeg, type RouteStop } from '@dormer/domain';
import { Fragment } from 'react';
import { useMembership } from '../../hooks/useMembership';
import { useWaitingMoves } from '../../hooks/useMoves';
import { useGo } from '../../navigation/screen';
import { radius, space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Fact } from '../common/Fact';
import { Inline, Stack } from '../common/Stack';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import { StagePill } from '../jobs/StagePill';

/** A day's shoots in order, with the drive before each. */
export function RouteList({ stops }: { stops: RouteStop[] }) {
  return (
    <Stack gap="sm">
      {stops.map((stop) => (
        <Fragment key={stop.id}>
          {stop.leg && <Leg leg={stop.leg} />}
          <StopCard stop={stop} />
        </Fragment>
      ))}
    </Stack>
  );
}

function Leg({ leg }: { leg: DriveLeg }) {
  const styles = useStyles();
  const { timeZone } = useMembership().company;
  return (
    <Stack gap="xs" style={styles.leg}>
      <Fact icon="car-outline">{showLeg(leg, timeZone)}</Fact>
      {leg.shortByMin > 0 && (
        <Fact icon="alert-outline" tone="warning">
          {showShortfall(leg)}
        </Fact>
      )}
    </Stack>
  );
}

function StopCard({ stop }: { stop: RouteStop }) {
  const go = useGo();
  const styles = useStyles();
  const { timeZone } = useMembership().company;
  const withMoves = useWaitingMoves();
  const services = stop.lines.map(({ name }) => name).join(', ');
  return (
    <Touchable onPress={() => go.navigate('Job', { id: stop.id })} style={styles.stop}>
      <Inline spread wrap>
        <Txt kind="small" bold tone="info">
          {showSpan(stop, timeZone)}
        </Txt>
        <StagePill job={withMoves(stop)} />
      </Inline>
      <Txt kind="label">{stop.address}</Txt>
      <Fact icon="account-tie-outline">{stop.clientName}</Fact>
      {!!services && <Fact icon="tag-outline">{services}</Fact>}
      {!!stop.accessNotes && <Fact icon="key-outline">{stop.accessNotes}</Fact>}
    </Touchable>
  );
}

const useStyles = themedStyles((palette) => ({
  leg: { paddingHorizontal: space.xs },
  stop: {
    gap: space.xs,
    padding: 12,
    borderRadius: radius.section,
    borderWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.page,
  },
}));
