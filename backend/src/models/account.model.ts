import type { Connection } from './query';

export const find = ({ db }: Connection, id: string) =>
  db.selectFrom('accounts').selectAll().where('id', '=', id).executeTakeFirst();

export const findByEmail = ({ db }: Connection, email: string) =>
  db.selectFrom('accounts').selectAll().where('email', '=', email).executeTakeFirst();

export const insert = ({ db }: Connection, values: { email: string; name: string }) =>
  db.insertInto('accounts').values(values).returningAll().executeTakeFirstOrThrow();

export const remove = ({ db }: Connection, id: string) =>
  db.deleteFrom('accounts').where('id', '=', id).execute();
