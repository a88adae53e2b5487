import escape from 'escape-html';
import { Router } from 'express';
import type { MailCatcher } from './mailCatcher';
import { devPage } from './page';

export function mailboxRouter({ mails }: MailCatcher) {
  const numbered = (number: string) => mails[mails.length - Number(number)];
  return Router()
    .get('/mail', (_req, res) => {
      const cards = mails.flatMap(({ subject, recipient, date, attachments }, index) => {
        const path = `/dev/mail/${mails.length - index}`;
        return [
          `<a href="${path}"><b>${escape(subject)}</b>${escape(recipient)}, ${date?.toLocaleTimeString()}</a>`,
          ...attachments.map(
            ({ filename }, at) => `<a href="${path}/${at}">Attached: ${escape(filename)}</a>`,
          ),
        ];
      });
      res.set('Refresh', '3').send(devPage('Mail', cards.join('') || 'Nothing has been sent yet.'));
    })
    .get('/mail/:number', (req, res) => void res.send(numbered(req.params.number)?.html))
    .get('/mail/:number/:attachment', (req, res) => {
      const attachment = numbered(req.params.number)?.attachments[Number(req.params.attachment)];
      res.attachment(attachment?.filename).send(attachment?.content);
    });
}
