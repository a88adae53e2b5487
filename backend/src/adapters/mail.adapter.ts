import { createTransport } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';

export interface Mail {
  to: string;
  fromName: string;
  replyTo?: string;
  subject: string;
  text: string;
  html: string;
  attachments?: { filename: string; content: string | Buffer; contentType: string }[];
}

export interface Mailer {
  /** Resolves once the mail server has accepted the message. */
  send(mail: Mail): Promise<void>;
}

/** Nodemailer names the step at which it failed, and quotes the mail server's reply. */
type MailFault = Error & { command?: string; response?: string };

/** Whether the mail server refused the recipient for good, so that trying again is useless. */
export function isUndeliverable(error: unknown) {
  const { command, response = '' } = error as MailFault;
  // A 5.7 status, such as "relaying denied", is about our own settings, which can be put right.
  return command === 'RCPT TO' && /^55\d(?!.5\.7)/.test(response);
}

export const isMailServerAway = (error: unknown) => (error as MailFault).command === 'CONN';

/** A reply often quotes the recipient, and a fault ends up in the log and the queue. */
function withoutAddresses({ message, command, response = '' }: MailFault): MailFault {
  const blanked = (text: string) => text.replace(/\S+@\S+/g, '<address>');
  return Object.assign(new Error(blanked(message)), { command, response: blanked(response) });
}

export const addressOf = (from: string) => addressparser(from)[0]?.address ?? from;

const TIMEOUT_MS = 10_000;

export function smtpMailer(url: string, from: string): Mailer {
  const address = addressOf(from);
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 3 * TIMEOUT_MS,
  });
  return {
    async send({ fromName, ...mail }) {
      try {
        await transport.sendMail({ ...mail, from: { name: fromName, address } });
      } catch (error) {
        throw withoutAddresses(error as MailFault);
      }
    },
  };
}
