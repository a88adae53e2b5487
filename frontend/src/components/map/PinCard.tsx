import { point, runsShoot, showPoint, type JobDetail, type Point } from '@dormer/domain';
import { useState } from 'react';
import * as z from 'zod';
import { useCopy } from '../../hooks/useCopy';
import { useDraft } from '../../hooks/useDraft';
import { useMembership, usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { IconButton } from '../common/Button';
import { Section } from '../common/Section';
import { Inline, Stack } from '../common/Stack';
import { Txt } from '../common/Txt';
import { FormSheet } from '../form/FormFrames';
import { PinMap } from './PinMap';
import { PointField } from './PointField';

const CREDITS = '© OpenStreetMap contributors, GeoNames, Natural Earth, US Census Bureau';

const pinDraft = z.object({ pin: point.nullable() });

export function PinCard({ job }: { job: JobDetail }) {
  const maySet = runsShoot(useMembership().member, job);
  const { can } = usePermissions();
  const copy = useCopy();
  const [isSetting, setSetting] = useState(false);
  const pin = job.lat === null || job.lng === null ? null : { lat: job.lat, lng: job.lng };
  if (!pin && !maySet) return null;

  return (
    <Section
      title="Map"
      icon="map-marker-outline"
      action={
        maySet && {
          label: pin ? 'Change pin' : 'Set pin',
          disabled: !can('setJobPin'),
          onPress: () => setSetting(true),
        }
      }
    >
      {pin ? (
        <Stack gap="sm">
          <PinMap pin={pin} />
          <Inline>
            <Stack fill gap="none">
              <Txt kind="small" selectable>
                {showPoint(pin)}
              </Txt>
              <Txt kind="caption" muted>
                {CREDITS}
              </Txt>
            </Stack>
            <IconButton
              icon="content-copy"
              label="Copy coordinates"
              onPress={() => copy(showPoint(pin), 'Coordinates')}
            />
          </Inline>
        </Stack>
      ) : (
        <Txt kind="small" muted>
          No pin yet. A pin shows the property on a map and makes drive times more exact.
        </Txt>
      )}
      {isSetting && <PinSheet id={job.id} pin={pin} onClose={() => setSetting(false)} />}
    </Section>
  );
}

function PinSheet({ id, pin, onClose }: { id: string; pin: Point | null; onClose(): void }) {
  const perform = usePerform();
  const draft = useDraft(pinDraft, { pin }, async (values) => {
    await perform('setJobPin', { id, ...values });
    onClose();
  });
  return (
    <FormSheet
      title="Pin the property"
      draft={draft}
      call="setJobPin"
      submitLabel={pin && !draft.values.pin ? 'Remove pin' : 'Save pin'}
      onClose={onClose}
    >
      <PointField label="Coordinates or maps link" {...draft.field('pin')} />
    </FormSheet>
  );
}
