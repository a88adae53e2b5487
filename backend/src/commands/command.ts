import type { Context } from '../context';

export interface Command {
  usage: string;
  /** Resolves to the line that the operator sees. */
  run(ctx: Context, args: string[]): Promise<string>;
}
