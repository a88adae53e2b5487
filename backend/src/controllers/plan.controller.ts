import addressparser from 'nodemailer/lib/addressparser';
import type { Controller } from './controller';

export const operator: Controller<'getOperator'> = ({ settings: { MAIL_FROM } }) => ({
  email: addressparser(MAIL_FROM)[0]?.address ?? MAIL_FROM,
});
