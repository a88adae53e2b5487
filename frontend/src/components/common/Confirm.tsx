import { createContext, use, useCallback, useState, type ReactNode } from 'react';
import { openLayers, useOpenLayers } from '../../hooks/useLayers';
import { Button } from './Button';
import { QuestionContext, untilLayerIsGone } from './Layer';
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

type Asked = Question & { over: string[]; resolve(yes: boolean): void };

const ConfirmContext = createContext((_question: Question) => Promise.resolve(false));

/** Asks before something that cannot be undone, above whatever is open. */
export const useConfirm = () => use(ConfirmContext);

export function ConfirmProvider({ children }: { children: ReactNode }) {
  const layers = useOpenLayers();
  const [asked, setAsked] = useState<Asked>();
  const ask = useCallback(
    (question: Question) =>
      new Promise<boolean>((resolve) => setAsked({ ...question, over: openLayers(), resolve })),
    [],
  );

  async function answer(yes: boolean) {
    setAsked(undefined);
    await untilLayerIsGone();
    asked?.resolve(yes);
  }

  const sheet = asked && (
    <Sheet
      title={asked.title}
      onClose={() => void answer(false)}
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
  const layer = asked?.over.findLast((id) => layers.includes(id));
  return (
    <ConfirmContext value={ask}>
      <QuestionContext value={{ layer, sheet }}>{children}</QuestionContext>
      {!layer && sheet}
    </ConfirmContext>
  );
}
