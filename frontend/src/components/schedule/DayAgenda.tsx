import type { CrewDay } from '@dormer/domain';
import { Section } from '../common/Section';
import { Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { CrewHeading } from './CrewHeading';
import { RouteList } from './RouteList';

/** The day on a narrow screen: a card for each photographer, the busy ones first. */
export function DayAgenda({ crew }: { crew: CrewDay[] }) {
  const busy = crew.filter(({ stops }) => stops.length > 0);
  const free = crew.filter(({ stops }) => stops.length === 0);
  return (
    <>
      {busy.map((crewDay) => (
        <Section key={crewDay.stops[0]?.id}>
          <Stack gap="sm">
            <CrewHeading crewDay={crewDay} />
            <RouteList stops={crewDay.stops} />
          </Stack>
        </Section>
      ))}
      {free.length > 0 && (
        <Section rows>
          <Txt kind="small" muted>
            No shoots on this day
          </Txt>
          {free.map((crewDay) => (
            <CrewHeading key={crewDay.memberId} crewDay={crewDay} />
          ))}
        </Section>
      )}
    </>
  );
}
