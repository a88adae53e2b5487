// The process that works on pictures. adapters/darkroom.adapter.ts starts it.
import { problemOf, Refusal } from '@dormer/domain';
import type { Order, Outcome } from './adapters/darkroom.adapter';
import { pictureWork } from './media/pictureWork';

const answer = (outcome: Outcome) => process.send?.(outcome);

process.on('message', ({ id, task, input }: Order) => {
  void pictureWork[task](input as never).then(
    (result) => answer({ id, result }),
    (error: unknown) =>
      answer(error instanceof Refusal ? { id, refusal: problemOf(error) } : { id, error }),
  );
});

// A terminal or a service manager signals this process too, but the server has work to finish.
process.on('SIGINT', () => undefined).on('SIGTERM', () => undefined);
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
