import { canShoot, type Service } from '@dormer/domain';
import { useState } from 'react';
import { usePriceList } from '../../hooks/usePriceList';
import { useRead } from '../../hooks/useRead';
import { Avatar } from '../common/Avatar';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Loaded } from '../common/States';
import { BookableSheet, type Bookable } from './BookableSheet';

function summaryOf({ takesBookings, skippedIds }: Bookable, services: Service[]) {
  if (!takesBookings) return 'Takes no online bookings';
  const skipped = services.filter(({ id }) => skippedIds.includes(id)).map(({ name }) => name);
  return skipped.length === 0 ? 'Every service' : `Everything but ${skipped.join(', ')}`;
}

/** Who the portal may give a booking to, and for which services. */
export function BookableCrew() {
  const members = useRead('listMembers', {});
  const hours = useRead('listAvailability', {});
  const skipped = useRead('listSkippedServices', {});
  const priceList = usePriceList();
  const [editing, setEditing] = useState<Bookable>();

  const services = priceList.data?.filter(({ active }) => active) ?? [];
  const crew = members.data?.items.filter(canShoot).map(({ id, name }) => ({
    id,
    name,
    takesBookings: !!hours.data?.items.find(({ memberId }) => memberId === id)?.takesBookings,
    skippedIds: skipped.data?.items.find(({ memberId }) => memberId === id)?.serviceIds ?? [],
  }));

  return (
    <Section title="Who takes bookings" icon="account-check-outline" rows>
      <Loaded<unknown> from={[hours, skipped, priceList].find(({ data }) => !data) ?? members}>
        {() =>
          crew?.map((person) => (
            <Row
              key={person.id}
              leading={<Avatar name={person.name} />}
              title={person.name}
              subtitle={summaryOf(person, services)}
              onPress={() => setEditing(person)}
            />
          ))
        }
      </Loaded>
      {editing && (
        <BookableSheet person={editing} services={services} onClose={() => setEditing(undefined)} />
      )}
    </Section>
  );
}
