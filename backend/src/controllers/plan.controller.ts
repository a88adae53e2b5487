import { addressOf } from '../adapters/mail.adapter';
import type { Controller } from './controller';

export const operator: Controller<'getOperator'> = ({ settings }) => ({
  email: addressOf(settings.MAIL_FROM),
});
