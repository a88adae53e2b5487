import type { ReactNode } from 'react';
import { Button } from '../../components/common/Button';
import { Notice } from '../../components/common/Notice';
import { Section } from '../../components/common/Section';
import type { DraftStatus } from '../../hooks/useDraft';

export function WelcomeForm({
  draft,
  submitLabel,
  children,
}: {
  draft: DraftStatus;
  submitLabel: string;
  children: ReactNode;
}) {
  return (
    <Section>
      {children}
      {draft.problem && <Notice tone="danger">{draft.problem}</Notice>}
      <Button label={submitLabel} busy={draft.isSubmitting} onPress={draft.submit} />
    </Section>
  );
}
