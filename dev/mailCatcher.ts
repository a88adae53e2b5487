import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser, type ParsedMail } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export type CaughtMail = ParsedMail & { recipient: string };
export type MailCatcher = Awaited<ReturnType<typeof startMailCatcher>>;

const failure = (responseCode: number, text: string) =>
  Object.assign(new Error(text), { responseCode });

/** A real SMTP server on loopback that keeps what it is sent, newest first. */
export async function startMailCatcher(port = 0) {
  const mails: CaughtMail[] = [];
  const refused = new Set<string>();
  let isDown = false;
  const server = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onConnect: (_session, done) => done(isDown ? failure(421, 'Try later') : null),
    onRcptTo: ({ address }, _session, done) =>
      done(refused.has(address) ? failure(550, 'No such mailbox') : null),
    onData(stream, { envelope }, done) {
      simpleParser(stream).then((mail) => {
        mails.unshift(...envelope.rcptTo.map(({ address }) => ({ ...mail, recipient: address })));
        done();
      }, done);
    },
  });
  await once(server.listen(port, '127.0.0.1'), 'listening');
  // A sender that is killed part way resets its connection.
  server.on('error', () => undefined);

  const to = (address: string, about = /^/) =>
    mails.filter(({ recipient, subject = '' }) => recipient === address && about.test(subject));
  return {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mails,
    to,
    codeFor: (address: string) =>
      to(address).flatMap(({ subject }) => subject?.match(/^\d{6}/) ?? [])[0],
    /** While down, it turns every connection away. */
    setDown: (down: boolean) => void (isDown = down),
    refuse: (address: string) => void refused.add(address),
    stop: () => new Promise<void>((resolve) => server.close(resolve)),
  };
}
