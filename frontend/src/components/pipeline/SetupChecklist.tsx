import { SETUP_STEPS, type SetupStep } from '@dormer/domain';
import { useEffect, useState } from 'react';
import { useCopy } from '../../hooks/useCopy';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import { useGo } from '../../navigation/screen';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Row } from '../common/Row';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Stack } from '../common/Stack';

const WORDS: Record<SetupStep, { title: string; subtitle: string }> = {
  services: { title: 'Add your services', subtitle: 'What you sell, and its prices' },
  crew: { title: 'Invite your crew', subtitle: 'Photographers and editors' },
  import: { title: 'Bring in your clients', subtitle: 'From any tool’s spreadsheet' },
  portal: { title: 'Copy your portal’s link', subtitle: 'Clients book and download there' },
};

/** Which steps are done, or nothing once the checklist has been put away. */
function useProgress() {
  const { setupDone } = useMembership().company;
  const input =
    usePermissions().can('updateCompany') && setupDone.length < SETUP_STEPS.length ? {} : null;
  const services = useRead('listServices', input).data;
  const members = useRead('listMembers', input).data;
  const invites = useRead('listInvites', input).data;
  const clients = useRead('listClients', input && { limit: 1 }).data;
  if (!services || !members || !invites || !clients) return undefined;

  const seen = {
    services: services.items.length > 0,
    crew: members.items.length + invites.items.length > 1,
    import: clients.items.length > 0,
    portal: false,
  };
  return SETUP_STEPS.filter((step) => seen[step] || setupDone.includes(step));
}

/** Leads a new owner through setting up. Above a board it is one line, which opens the list. */
export function SetupChecklist({ folded }: { folded?: boolean }) {
  const go = useGo();
  const copy = useCopy();
  const perform = usePerform();
  const { portalUrl } = useMembership().company;
  const [isOpen, setOpen] = useState(false);
  const done = useProgress();
  const isFinished = done?.length === SETUP_STEPS.length;
  useEffect(() => {
    // If this fails, the next visit finds the same and tries again.
    if (isFinished)
      perform('updateCompany', { setupDone: [...SETUP_STEPS] }).catch(() => undefined);
  }, [isFinished, perform]);
  if (!done || isFinished) return null;

  const tick = (steps: readonly SetupStep[]) =>
    perform('updateCompany', { setupDone: [...new Set([...done, ...steps])] });
  const begin = {
    services: () => go.navigate('PriceList'),
    crew: () => go.navigate('Team'),
    import: () => go.navigate('Import'),
    portal: () => copy(portalUrl, 'Link').then(() => tick(['portal'])),
  };
  const rows = SETUP_STEPS.map((step) => (
    <Row
      key={step}
      {...WORDS[step]}
      {...(done.includes(step)
        ? { icon: 'check-circle', tone: 'success', subtitle: 'Done' }
        : { icon: 'circle-outline' })}
      onPress={() => {
        setOpen(false);
        return begin[step]();
      }}
    />
  ));
  const hide = { label: 'Hide', onPress: () => tick(SETUP_STEPS) };

  if (!folded)
    return (
      <Section title="Get set up" icon="flag-checkered" action={hide} rows>
        {rows}
      </Section>
    );
  return (
    <>
      <Notice
        banner
        tone="info"
        icon="flag-checkered"
        action={{ label: 'Show', onPress: () => setOpen(true) }}
      >
        {`Getting set up: ${done.length} of ${SETUP_STEPS.length} done`}
      </Notice>
      {isOpen && (
        <Sheet
          title="Get set up"
          onClose={() => setOpen(false)}
          footer={<Button kind="text" {...hide} label="Hide for good" />}
        >
          <Stack gap="none">{rows}</Stack>
        </Sheet>
      )}
    </>
  );
}
