import type { TeamCall } from '@dormer/domain';
import type { ReactNode } from 'react';
import type { DraftStatus } from '../../hooks/useDraft';
import { DISCARD, useLeaveWarning } from '../../hooks/useLeaveWarning';
import { usePermissions } from '../../hooks/useMembership';
import { AboveKeyboard } from '../common/AboveKeyboard';
import { Button } from '../common/Button';
import { useConfirm } from '../common/Confirm';
import { Notice } from '../common/Notice';
import { Columns, FootBar, Page } from '../common/Page';
import { Sheet } from '../common/Sheet';
import { Inline, Stack } from '../common/Stack';

interface Props {
  draft: DraftStatus;
  /** The call that saves it. The button is off while that call cannot be made. */
  call: TeamCall;
  submitLabel: string;
  destructive?: boolean;
  children: ReactNode;
}

function SubmitButton({ draft, call, submitLabel, destructive }: Omit<Props, 'children'>) {
  const { can } = usePermissions();
  return (
    <Button
      kind={destructive ? 'danger' : 'create'}
      label={submitLabel}
      busy={draft.isSubmitting}
      disabled={!can(call)}
      onPress={draft.submit}
    />
  );
}

interface PageProps extends Props {
  /** Cards that stand beside the others at a desk, and after them elsewhere. */
  side?: ReactNode;
  summary?: ReactNode;
}

/** A screen of section cards above a bar that saves them. It asks before work is thrown away. */
export function FormPage({ children, side, summary, ...form }: PageProps) {
  const { isDirty, isSubmitting, hasFieldErrors } = form.draft;
  // The field at fault may have scrolled out of view.
  const problem = form.draft.problem ?? (hasFieldErrors && 'Check the fields marked in red.');
  const width = side ? 'wide' : 'medium';
  useLeaveWarning(isDirty, isSubmitting);
  return (
    <AboveKeyboard>
      <Page width={width}>{side ? <Columns main={children} side={side} /> : children}</Page>
      <FootBar width={width}>
        {problem && <Notice tone="danger">{problem}</Notice>}
        <Inline>
          <Stack fill gap="none">
            {summary}
          </Stack>
          <SubmitButton {...form} />
        </Inline>
      </FootBar>
    </AboveKeyboard>
  );
}

/** A short form in a sheet. */
export function FormSheet({
  title,
  onClose,
  children,
  ...form
}: Props & { title: string; onClose(): void }) {
  const { isDirty, isSubmitting, problem } = form.draft;
  const confirm = useConfirm();
  useLeaveWarning(isDirty, isSubmitting);

  async function close() {
    if (!isDirty || (await confirm(DISCARD))) onClose();
  }

  return (
    <Sheet
      title={title}
      onClose={() => void close()}
      problem={problem}
      footer={<SubmitButton {...form} />}
    >
      {children}
    </Sheet>
  );
}
