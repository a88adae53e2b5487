import type { LocalFile } from './localFile';

export interface DropReceiver {
  onHover(isOver: boolean): void;
  onDrop(files: Promise<LocalFile[]>): void;
}

/** Takes files that are dropped on the window, until the function it gives is called. */
export type ReceiveDrops = (receiver: DropReceiver) => () => void;

/** A phone has no window to drop on. */
export const receiveDrops: ReceiveDrops = () => () => undefined;
