import { useRead } from '../../hooks/useRead';
import { useWidth } from '../../hooks/useWidth';
import { Loaded } from '../common/States';
import { DayAgenda } from './DayAgenda';
import { DayTimeline } from './DayTimeline';

/** A day's shoots, for one photographer or for everyone. */
export function DayByCrew({ day, photographerId }: { day: string; photographerId?: string }) {
  const { isDesk } = useWidth();
  return (
    <Loaded from={useRead('getScheduleDay', { day })}>
      {({ crew }) => {
        const chosen = crew.filter((each) => !photographerId || each.memberId === photographerId);
        return isDesk ? <DayTimeline day={day} crew={chosen} /> : <DayAgenda crew={chosen} />;
      }}
    </Loaded>
  );
}
