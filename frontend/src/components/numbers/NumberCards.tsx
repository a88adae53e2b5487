import { DAY_MINUTES, plural, showDuration, type Output } from '@dormer/domain';
import { useMoney } from '../../hooks/useMoney';
import { useGo } from '../../navigation/screen';
import type { Tone } from '../../styles/theme';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Txt } from '../common/Txt';
import { AmountBars } from './AmountBars';

type Year = Output<'getYearNumbers'>;

const AGE_TONES: Tone[] = ['info', 'warning', 'danger', 'danger'];

function Note({ children }: { children: string }) {
  return (
    <Txt kind="small" muted>
      {children}
    </Txt>
  );
}

export function UnpaidByAgeCard({ outstanding, ages }: Output<'getUnpaid'>) {
  const go = useGo();
  return (
    <Section
      title="Unpaid, by age"
      icon="timer-sand"
      action={{ label: 'Invoices', onPress: () => go.navigate('Invoices') }}
    >
      {outstanding.count > 0 ? (
        <AmountBars bars={ages.map((age, index) => ({ ...age, tone: AGE_TONES[index] }))} />
      ) : (
        <Note>Nobody owes you anything.</Note>
      )}
    </Section>
  );
}

export function BestServicesCard({ services }: Pick<Year, 'services'>) {
  return (
    <Section title="Revenue by service" icon="tag-outline">
      <AmountBars bars={services} />
      <Note>
        {services.length > 0
          ? 'Paid this year, before tax and discounts.'
          : 'Services appear here once an invoice is paid this year.'}
      </Note>
    </Section>
  );
}

export function BestClientsCard({ clients }: Pick<Year, 'clients'>) {
  const go = useGo();
  const money = useMoney();
  return (
    <Section title="Top clients" icon="account-star-outline" rows>
      {clients.map(({ id, name, count, total }) => (
        <Row
          key={id}
          title={name}
          subtitle={plural(count, 'invoice')}
          trailing={money(total)}
          onPress={() => go.navigate('Client', { id })}
        />
      ))}
      {clients.length === 0 && <Note>Clients appear here once they have paid this year.</Note>}
    </Section>
  );
}

const showWait = (minutes: number) =>
  minutes < 2 * DAY_MINUTES ? showDuration(minutes) : `${(minutes / DAY_MINUTES).toFixed(1)} days`;

export function TurnaroundCard({ turnaround }: Pick<Year, 'turnaround'>) {
  const { jobs, withinOneDay, medianMinutes } = turnaround;
  return (
    <Section title="Shoot to delivery" icon="clock-fast">
      {medianMinutes === null ? (
        <Note>This appears once one of this year’s shoots is delivered.</Note>
      ) : (
        <>
          <Txt kind="headline">{showWait(medianMinutes)}</Txt>
          <Note>
            {`The median this year. ${withinOneDay} of ${plural(jobs, 'job')} took 24 hours or less.`}
          </Note>
        </>
      )}
    </Section>
  );
}
