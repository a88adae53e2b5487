import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { Button } from './Button';
import { Sheet } from './Sheet';
import { Txt } from './Txt';

interface Question {
  title: string;
  message: string;
  /** The button that goes ahead, as a verb. */
  action: string;
  dismiss?: string;
  /** Nothing is lost by going ahead, so the button is not red. */
  harmless?: boolean;
}

/** A question drawn where `sheet` is put. A sheet needs its own, because iOS only stacks nested ones. */
export function useQuestion() {
  const [asked, setAsked] = useState<Question & { resolve(yes: boolean): void }>();
  const ask = useCallback(
    (question: Question) => new Promise<boolean>((resolve) => setAsked({ ...question, resolve })),
    [],
  );

  function answer(yes: boolean) {
    setAsked(undefined);
    asked?.resolve(yes);
  }

  const sheet = asked && (
    <Sheet
      title={asked.title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button kind="text" label={asked.dismiss ?? 'Not now'} onPress={() => answer(false)} />
          <Button
            kind={asked.harmless ? 'primary' : 'danger'}
            label={asked.action}
            onPress={() => answer(true)}
          />
        </>
      }
    >
      <Txt>{asked.message}</Txt>
    </Sheet>
  );
  return { ask, sheet };
}

const ConfirmContext = createContext((_question: Question) => Promise.resolve(false));

/** Asks before something that cannot be undone. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const { ask, sheet } = useQuestion();
  return (
    <ConfirmContext value={ask}>
      {children}
      {sheet}
    </ConfirmContext>
  );
}
