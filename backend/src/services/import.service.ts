import { buffer } from 'node:stream/consumers';
import { setImmediate as breathe } from 'node:timers/promises';
import {
  addMinutes,
  checkImportSize,
  columnSamples,
  DAY_MINUTES,
  found,
  mergeRowClients,
  Refusal,
  tableReader,
  type AcceptedRow,
  type ImportChoices,
  type RejectedRow,
  type SheetTable,
} from '@dormer/domain';
import type { CompanyContext, Context, MemberContext } from '../context';
import * as importModel from '../models/import.model';
import { writeCsv } from '../spreadsheets/csv';
import { readSpreadsheet } from '../spreadsheets/readSpreadsheet';
import { holdSchedule } from './job.service';
import { discardFile, readFile } from './storedFile.service';
import { claimUpload, getWholeUpload } from './upload.service';
import { announce, write } from './write';

const PREVIEW_ROWS = 10;
// About a millisecond, since another call waits out a stretch at each of its queries.
const ROWS_AT_A_STRETCH = 40;

const inADay = (ctx: Context) => addMinutes(ctx.now(), DAY_MINUTES);

const getImport = async (ctx: CompanyContext, id: string) =>
  found(await importModel.find(ctx, id), 'import');

async function readRows(ctx: CompanyContext, sheet: SheetTable, choices: ImportChoices) {
  if (choices.mapping && choices.mapping.length !== sheet.headings.length) {
    throw Refusal.ofField('INVALID_INPUT', 'mapping', 'Give a field, or null, for each column.');
  }
  const { readRow, ...settled } = tableReader(sheet, choices, { ...ctx.company, now: ctx.now() });
  const accepted: AcceptedRow[] = [];
  const rejected: RejectedRow[] = [];
  for (const [index, row] of sheet.rows.entries()) {
    if (index % ROWS_AT_A_STRETCH === 0) await breathe();
    const outcome = readRow(row);
    if ('reason' in outcome) rejected.push(outcome);
    else accepted.push(outcome);
  }
  return { ...settled, accepted, rejected, clients: mergeRowClients(accepted) };
}

async function previewOf(ctx: CompanyContext, sheet: SheetTable, choices: ImportChoices) {
  const { accepted, clients, ...reading } = await readRows(ctx, sheet, choices);
  return {
    ...reading,
    preview: accepted.slice(0, PREVIEW_ROWS),
    acceptedCount: accepted.length,
    clientCount: clients.length,
    orderCount: accepted.filter(({ order }) => order).length,
  };
}

/** Keeps the file's table for a day, and lets the file itself go. */
export async function startImport(ctx: MemberContext, fileKey: string) {
  const file = await getWholeUpload(ctx, fileKey);
  checkImportSize(file.bytes);
  const { sheet, sheetName } = await readSpreadsheet(await buffer(readFile(ctx, file)));
  const { id } = await write(ctx, async (tx) => {
    await claimUpload(tx, fileKey);
    await discardFile(tx, fileKey);
    return importModel.insert(tx, { fileName: file.name, sheet, expiresAt: inADay(tx) });
  });
  return {
    ...(await previewOf(ctx, sheet, {})),
    importId: id,
    fileName: file.name,
    sheetName,
    columns: sheet.headings,
    samples: columnSamples(sheet),
  };
}

export const previewImport = async (ctx: CompanyContext, id: string, choices: ImportChoices) =>
  previewOf(ctx, (await getImport(ctx, id)).sheet, choices);

export async function commitImport(ctx: CompanyContext, id: string, choices: ImportChoices) {
  const { sheet, fileName } = await getImport(ctx, id);
  const { questions, accepted, rejected, clients } = await readRows(ctx, sheet, choices);
  const open = questions.find(({ name }) => !choices[name]);
  if (open) throw Refusal.ofField('QUESTION_OPEN', open.name, open.text);

  return write(ctx, async (tx) => {
    await holdSchedule(tx);
    const stored = await importModel.mergeClients(tx, clients, fileName);
    const idOf = new Map(stored.map((client) => [client.email, client.id]));
    const orders = accepted.flatMap(({ client, order }) =>
      order ? { clientId: idOf.get(client.email), ...order } : [],
    );
    const ordersCreated = await importModel.addOrders(tx, orders, tx.now());
    await importModel.saveOutcome(tx, id, rejected, inADay(tx));
    await announce(tx, 'client.updated', {});
    if (ordersCreated > 0) await announce(tx, 'job.updated', {});

    const clientsCreated = stored.filter(({ isNew }) => isNew).length;
    return {
      clientsCreated,
      clientsMerged: accepted.length - clientsCreated,
      ordersCreated,
      ordersSkipped: orders.length - ordersCreated,
      rejected,
    };
  });
}

/** The rejected rows as they came, each behind its number and reason. Once fixed, the file imports. */
export async function rejectedRowsFile(ctx: CompanyContext, id: string) {
  const { sheet, rejected, fileName } = await getImport(ctx, id);
  const cellsOf = new Map(sheet.rows.map(({ row, cells }) => [row, cells]));
  const rows = rejected.map(({ row, reason }) => [row, reason, ...(cellsOf.get(row) ?? [])]);
  return {
    name: `${fileName.replace(/\.\w+$/, '')} rejected`,
    content: writeCsv(['Row', 'Reason', ...sheet.headings], [rows]),
  };
}

export const clearOldImports = (ctx: Context) => importModel.removeExpired(ctx, ctx.now());
