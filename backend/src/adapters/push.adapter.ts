import type { Context } from '../context';
import { teamLetter } from '../mails/letter';
import * as memberModel from '../models/member.model';

export interface PushChannel {
  register(memberId: string): Promise<void>;
  /** `path` is the address in the team app that the notification opens. */
  send(memberId: string, title: string, body: string, path?: string): Promise<void>;
}

/** With no push vendor, what cannot wait goes by e-mail. */
export const mailPush = (ctx: Context): PushChannel => ({
  // Signing in has already proved the address.
  register: () => Promise.resolve(),

  async send(memberId, title, body, path = '/') {
    const to = await memberModel.emailOf(ctx, memberId);
    if (!to) return;
    await ctx.mailer.send(
      teamLetter(ctx, {
        to,
        subject: title,
        paragraphs: body.split('\n'),
        button: { label: 'Open Dormer', path },
      }),
    );
  },
});
