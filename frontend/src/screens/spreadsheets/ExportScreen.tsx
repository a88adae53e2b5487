import { plural, type ExportKind } from '@dormer/domain';
import { Button } from '../../components/common/Button';
import type { IconName } from '../../components/common/Icon';
import { Page } from '../../components/common/Page';
import { Section } from '../../components/common/Section';
import { Inline } from '../../components/common/Stack';
import { Loaded } from '../../components/common/States';
import { Txt } from '../../components/common/Txt';
import { usePermissions } from '../../hooks/useMembership';
import { useRead } from '../../hooks/useRead';
import { saveFile } from '../../services/files/saveFile';

const FILES: Record<ExportKind, { title: string; one: string; icon: IconName; holds: string }> = {
  clients: {
    title: 'Clients',
    one: 'client',
    icon: 'account-tie-outline',
    holds: 'Names, e-mail addresses, phone numbers and brokerages.',
  },
  jobs: {
    title: 'Jobs',
    one: 'job',
    icon: 'camera-outline',
    holds:
      'Each job’s client, address, date, services, amount and stage. Cancelled jobs and imported history are included.',
  },
  invoices: {
    title: 'Invoices',
    one: 'invoice',
    icon: 'receipt-text-outline',
    holds: 'Numbers, totals and tax, and the days on which they were sent, due and paid.',
  },
};

export function ExportScreen() {
  const { can } = usePermissions();
  return (
    <Loaded from={useRead('listExports', {})}>
      {({ items }) => (
        <Page>
          <Txt muted>
            Take your records with you at any time, as CSV files that open in Excel, Numbers and
            Google Sheets.
          </Txt>
          {items.map(({ kind, count, url }) => (
            <Section key={kind} title={FILES[kind].title} icon={FILES[kind].icon}>
              <Txt kind="small" muted>
                {FILES[kind].holds}
              </Txt>
              <Inline spread wrap>
                <Txt bold>{count > 0 ? plural(count, FILES[kind].one) : `No ${kind} yet`}</Txt>
                <Button
                  icon="download"
                  label="Download"
                  description={`Download ${kind}`}
                  disabled={count === 0 || !can('downloadExport')}
                  onPress={() => saveFile(url)}
                />
              </Inline>
            </Section>
          ))}
        </Page>
      )}
    </Loaded>
  );
}
