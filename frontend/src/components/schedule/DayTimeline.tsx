import { showTime, type CrewDay } from '@dormer/domain';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useMembership } from '../../hooks/useMembership';
import { space } from '../../styles/theme';
import { themedStyles } from '../../styles/themedStyles';
import { Section } from '../common/Section';
import { Inline } from '../common/Stack';
import { Txt } from '../common/Txt';
import { CrewHeading } from './CrewHeading';
import { HOUR_HEIGHT, sideBySide, timeAxis, type TimeAxis } from './timeline';
import { TimelineStop } from './TimelineStop';

const LANE_WIDTH = 188;
const TRACK_WIDTH = 150;

/** The day at a desk: a lane for each photographer, against the hours. */
export function DayTimeline({ day, crew }: { day: string; crew: CrewDay[] }) {
  const styles = useStyles();
  const { timeZone } = useMembership().company;
  const axis = timeAxis(
    day,
    timeZone,
    crew.flatMap(({ stops }) => stops),
  );
  return (
    <Section>
      <Inline style={styles.chart}>
        <View aria-hidden>
          {axis.hours.map((hour) => (
            <Txt key={hour} kind="caption" muted style={styles.hour}>
              {showTime(hour, timeZone).replace(':00', '')}
            </Txt>
          ))}
        </View>
        <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.lanes}>
          {crew.map((crewDay) => (
            <Lane key={crewDay.memberId ?? crewDay.name} crewDay={crewDay} axis={axis} />
          ))}
        </ScrollView>
      </Inline>
    </Section>
  );
}

function Lane({ crewDay, axis }: { crewDay: CrewDay; axis: TimeAxis }) {
  const styles = useStyles();
  const tracks = sideBySide(crewDay.stops);
  const width = Math.max(LANE_WIDTH, tracks.length * TRACK_WIDTH);
  return (
    <View
      role="group"
      aria-label={crewDay.name ?? 'No photographer'}
      style={[styles.lane, { width }]}
    >
      <View style={styles.heading}>
        <CrewHeading crewDay={crewDay} />
      </View>
      <View style={styles.offHours}>
        {crewDay.hours && <View style={[styles.workingHours, axis.place(crewDay.hours)]} />}
        {axis.hours.map((hour) => (
          <View key={hour} style={styles.rule} />
        ))}
        <View style={[StyleSheet.absoluteFill, styles.tracks]}>
          {tracks.map((stops, index) => (
            <View key={index} style={styles.track}>
              {stops.map((stop) => (
                <TimelineStop key={stop.id} stop={stop} axis={axis} />
              ))}
            </View>
          ))}
        </View>
      </View>
    </View>
  );
}

const HEADING_HEIGHT = 80;

const useStyles = themedStyles((palette) => ({
  chart: { alignItems: 'flex-start', marginTop: -space.md },
  hour: { top: HEADING_HEIGHT - space.sm, height: HOUR_HEIGHT, textAlign: 'right' },
  lanes: { flexGrow: 1 },
  lane: { flexGrow: 1 },
  heading: {
    height: HEADING_HEIGHT,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    overflow: 'hidden',
  },
  offHours: {
    borderLeftWidth: 1,
    borderBottomWidth: 1,
    borderColor: palette.divider,
    backgroundColor: palette.well,
    overflow: 'hidden',
  },
  workingHours: { position: 'absolute', left: 0, right: 0, backgroundColor: palette.card },
  rule: { height: HOUR_HEIGHT, borderTopWidth: 1, borderColor: palette.divider },
  tracks: { flexDirection: 'row' },
  track: { flex: 1 },
}));
