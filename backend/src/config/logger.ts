import { Logger as QueueLogger } from 'graphile-worker';
import { createLogger, format, transports, type Logger } from 'winston';
import { reportCrash } from './crashReports';

export const openLog = (level: string) =>
  createLogger({
    level,
    format: format.combine(format.timestamp(), format.json()),
    transports: [new transports.Console()],
  });

/** Logs only the stack: a database error's other fields quote the row, access notes and all. */
export function logFault(log: Logger, message: string, error: unknown) {
  reportCrash(error);
  log.error(message, { fault: error instanceof Error ? error.stack : String(error) });
}

export const queueLogger = (log: Logger) =>
  new QueueLogger(() => (level, message) => {
    log.log({ error: 'error', warning: 'warn', info: 'debug', debug: 'debug' }[level], message);
  });
