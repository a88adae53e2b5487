import {
  showDuration,
  showLeg,
  showShortfall,
  showSpan,
  STAGE_LABELS,
  type RouteStop,
} from '@dormer/domain';
import { StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { useWaitingMoves } from '../../hooks/useMoves';
import { useGo } from '../../navigation/screen';
import { radius, space, usePalette } from '../../styles/theme';
import { Touchable } from '../common/Touchable';
import { Txt } from '../common/Txt';
import type { TimeAxis } from './timeline';

const LINE_HEIGHT = 17;

/** A shoot as a block on the day's time axis, with a stem for the drive that leads to it. */
export function TimelineStop({ stop, axis }: { stop: RouteStop; axis: TimeAxis }) {
  const go = useGo();
  const { timeZone } = useMembership().company;
  const { leg, stage } = useWaitingMoves()(stop);
  const isTight = !!leg?.shortByMin;
  const tone = isTight ? 'danger' : stage === 'pending' ? 'info' : 'success';
  const { text, tint } = usePalette().tones[tone];

  const place = axis.place(stop);
  const when = showSpan(stop, timeZone) + (stage === 'pending' ? '' : `, ${STAGE_LABELS[stage]}`);
  const drive = leg && showLeg(leg, timeZone);
  const late = isTight && `${showDuration(leg.shortByMin)} short for the drive`;
  const details = [when, late, drive, stop.clientName].filter(Boolean);
  const name = [stop.address, when, drive, isTight && showShortfall(leg)].filter(Boolean);
  return (
    <>
      {leg?.leaveBy && (
        <View
          style={[
            styles.stem,
            axis.place({ startAt: leg.leaveBy, endAt: stop.startAt }),
            { borderColor: text },
          ]}
        />
      )}
      <Touchable
        aria-label={name.join('. ')}
        onPress={() => go.navigate('Job', { id: stop.id })}
        style={[styles.block, place, { backgroundColor: tint, borderColor: text }]}
      >
        <Txt
          kind="caption"
          tone={tone}
          numberOfLines={Math.max(Math.floor(place.height / LINE_HEIGHT), 1)}
        >
          <Txt kind="caption" tone={tone} bold>
            {stop.address}
          </Txt>
          {details.map((line) => `\n${line}`)}
        </Txt>
      </Touchable>
    </>
  );
}

const styles = StyleSheet.create({
  stem: {
    position: 'absolute',
    right: space.md,
    zIndex: 1,
    borderLeftWidth: 3,
    borderStyle: 'dotted',
    pointerEvents: 'none',
  },
  block: {
    position: 'absolute',
    left: space.xs,
    right: space.xs,
    minHeight: space.lg,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: radius.field,
    overflow: 'hidden',
  },
});
