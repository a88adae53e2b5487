import {
  plural,
  type ImportChoices,
  type ImportPreview,
  type ImportResult,
  type Output,
} from '@dormer/domain';
import { useState } from 'react';
import { DISCARD, useLeaveWarning } from '../../hooks/useLeaveWarning';
import { usePermissions } from '../../hooks/useMembership';
import { usePerform } from '../../hooks/usePerform';
import { useRead } from '../../hooks/useRead';
import type { Action } from '../common/Button';
import { useConfirm } from '../common/Confirm';

/** The owner's choices for a file, the preview that follows from them, and the button that imports. */
export function useImportReview(
  file: Output<'startImport'>,
  onImported: (result: ImportResult) => void,
) {
  const perform = usePerform();
  const confirm = useConfirm();
  const { can } = usePermissions();
  const [choices, setChoices] = useState<ImportChoices>();
  useLeaveWarning(!!choices);

  const input = { id: file.importId, mapping: file.mapping, ...choices };
  const reading = useRead('previewImport', choices ? input : null, { keepPrevious: true });
  const preview: ImportPreview = reading.data ?? file;
  const isAsking = preview.questions.some(({ name }) => !input[name]);
  const contents = `${plural(preview.clientCount, 'client')} and ${plural(preview.orderCount, 'order')}`;

  const commit: Action = {
    label: 'Import',
    disabled:
      !can('commitImport') ||
      isAsking ||
      reading.isFetching ||
      !!reading.error ||
      preview.acceptedCount === 0,
    async onPress() {
      const question = {
        title: `Import ${contents}?`,
        message:
          'What you already have is kept, and is not added twice. Nobody is e-mailed. An import cannot be undone.',
        action: 'Import',
        harmless: true,
      };
      if (await confirm(question)) onImported(await perform('commitImport', input));
    },
  };

  return {
    choices: input,
    choose: (changes: ImportChoices) => setChoices({ ...choices, ...changes }),
    mayDiscard: async () => !choices || confirm(DISCARD),
    reading,
    preview,
    summary: isAsking ? 'Answer the question above to go on' : contents,
    commit,
  };
}
