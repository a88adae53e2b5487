import { useWidth } from '../../hooks/useWidth';
import { useGo } from '../../navigation/screen';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { PlanRow } from '../plan/PlanRow';

export function CompanySections() {
  const go = useGo();
  const { isDesk } = useWidth();
  return (
    <>
      {!isDesk && (
        <Section title="Business" rows>
          <Row
            icon="receipt-text-outline"
            title="Invoices"
            onPress={() => go.navigate('Invoices')}
          />
          <Row icon="account-tie-outline" title="Clients" onPress={() => go.navigate('Clients')} />
          <Row icon="chart-line" title="Goal & Numbers" onPress={() => go.navigate('Numbers')} />
        </Section>
      )}
      <Section title="Company" rows>
        <Row
          icon="domain"
          title="Company and brand"
          subtitle="Name, logo, voice, time zone, tax and portal address"
          onPress={() => go.navigate('Company')}
        />
        <Row
          icon="tag-outline"
          title="Services and prices"
          subtitle="What you sell, by property size"
          onPress={() => go.navigate('PriceList')}
        />
        <Row
          icon="account-group-outline"
          title="Team"
          subtitle="Invites and roles"
          onPress={() => go.navigate('Team')}
        />
        <Row
          icon="calendar-check-outline"
          title="Online booking"
          subtitle="Colour, notice, cut-off and who takes what"
          onPress={() => go.navigate('OnlineBooking')}
        />
        <Row
          icon="credit-card-outline"
          title="Getting paid"
          subtitle="Payment link, instructions and held downloads"
          onPress={() => go.navigate('Payments')}
        />
        <PlanRow />
      </Section>
      <Section title="Your data" rows>
        <Row
          icon="file-import-outline"
          title="Import"
          subtitle="Clients and orders from a spreadsheet"
          onPress={() => go.navigate('Import')}
        />
        <Row
          icon="file-export-outline"
          title="Export"
          subtitle="Clients, jobs and invoices"
          onPress={() => go.navigate('Export')}
        />
      </Section>
    </>
  );
}
