import { sendMailWork, unlessUndeliverable } from '../services/mail.service';
import { pushWork } from '../services/notify.service';
import { onWork } from './worker';

export const mailWorkers = [
  onWork(sendMailWork, (ctx, mail) => unlessUndeliverable(ctx, ctx.mailer.send(mail))),
  onWork(pushWork, (ctx, { memberId, title, body, path }) =>
    unlessUndeliverable(ctx, ctx.push(ctx).send(memberId, title, body, path)),
  ),
];
