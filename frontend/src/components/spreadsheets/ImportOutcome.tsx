import { plural, type ImportResult } from '@dormer/domain';
import { usePermissions } from '../../hooks/useMembership';
import { useGo } from '../../navigation/screen';
import { saveFile } from '../../services/files/saveFile';
import type { Tone } from '../../styles/theme';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { Page } from '../common/Page';
import { Inline } from '../common/Stack';
import { FigureTile, Tiles } from '../common/Tiles';
import { Txt } from '../common/Txt';
import { RejectedRows } from './RejectedRows';

function CountTile({
  count,
  tone,
  ...words
}: {
  label: string;
  note?: string;
  count: number;
  tone: Tone;
}) {
  return (
    <FigureTile
      {...words}
      value={count.toLocaleString('en-US')}
      tone={count > 0 ? tone : undefined}
    />
  );
}

export function ImportOutcome({ result, onRestart }: { result: ImportResult; onRestart(): void }) {
  const go = useGo();
  const { can } = usePermissions();
  const { clientsCreated, clientsMerged, ordersCreated, ordersSkipped, rejected, rejectedUrl } =
    result;
  return (
    <Page>
      <Txt kind="headline" role="heading" aria-level={2}>
        Import finished
      </Txt>
      <Tiles>
        <CountTile label="Clients created" count={clientsCreated} tone="success" />
        <CountTile label="Merged" count={clientsMerged} tone="info" note="Repeats of a client" />
        <CountTile
          label="Orders created"
          count={ordersCreated}
          tone="success"
          note={
            ordersSkipped > 0 ? `${plural(ordersSkipped, 'was', 'were')} already here` : undefined
          }
        />
        <CountTile label="Rejected" count={rejected.length} tone="danger" />
      </Tiles>
      {ordersCreated > 0 && (
        <Notice tone="info">
          Any coming shoots are on the pipeline, waiting for a photographer. Past orders are on each
          client’s page.
        </Notice>
      )}
      <Inline wrap>
        <Button
          label="See clients"
          onPress={() => go.navigate('Clients', undefined, { pop: true })}
        />
        <Button kind="text" label="Import another file" onPress={onRestart} />
      </Inline>
      {rejectedUrl && (
        <RejectedRows title="Rejected rows" rows={rejected}>
          <Inline spread wrap>
            <Txt muted>Download them, fix them, and import that file.</Txt>
            <Button
              kind="outlined"
              icon="download"
              label="Download rejected rows"
              disabled={!can('downloadRejectedRows')}
              onPress={() => saveFile(rejectedUrl)}
            />
          </Inline>
        </RejectedRows>
      )}
    </Page>
  );
}
