// What an SMTP failure says about its cause. Nodemailer names the step that it had reached.

const detailsOf = (error: unknown): { command?: string; responseCode?: number } => Object(error);

export const isMailServerAway = (error: unknown) => detailsOf(error).command === 'CONN';

export function isAddressRefused(error: unknown) {
  const { command, responseCode = 0 } = detailsOf(error);
  return command === 'RCPT TO' && responseCode >= 500;
}
