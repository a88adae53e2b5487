import { sendMailWork } from '../services/mail.service';
import { pushWork } from '../services/notify.service';
import { onWork } from './worker';

export const mailWorkers = [
  onWork(sendMailWork, (ctx, mail) => ctx.mailer.send(mail)),
  onWork(pushWork, (ctx, { memberId, title, body, path }) =>
    ctx.push(ctx).send(memberId, title, body, path),
  ),
];
