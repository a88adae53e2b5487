import * as z from 'zod';
import { id } from './common.schema';

export const signInCode = z
  .string('Enter the code')
  .overwrite((code) => code.replace(/\s/g, ''))
  .regex(/^\d{6}$/, 'Enter the 6 digits from the e-mail');

export const account = z.object({ id, email: z.string(), name: z.string() });
export type Account = z.infer<typeof account>;
