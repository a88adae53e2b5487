const STATUS_OF: Record<string, number> = {
  INVALID_INPUT: 400,
  NOT_SIGNED_IN: 401,
  TRIAL_EXPIRED: 402,
  NOT_ALLOWED: 403,
  NOT_FOUND: 404,
  JOB_CHANGED: 409,
  TIME_CLASH: 409,
  SLOT_TAKEN: 409,
  QUOTE_CHANGED: 409,
  WRONG_OFFSET: 409,
  TOO_LARGE: 413,
  TOO_MANY_REQUESTS: 429,
  SERVER_FAULT: 500,
  ASSISTANT_UNAVAILABLE: 503,
  MAIL_UNAVAILABLE: 503,
  UNREACHABLE: 503,
};
const BUSINESS_RULE_STATUS = 422;

/** Why a call was not carried out. `message` is written for the user. */
export interface Problem {
  code: string;
  message: string;
  /** `fields` maps an input's name to the message that a form shows under it. */
  details?: { fields?: Record<string, string> } & Record<string, unknown>;
}

/** The one error type, thrown by the server's rules and by both API clients. */
export class Refusal extends Error implements Problem {
  readonly code: string;
  readonly details: Problem['details'];

  constructor(code: string, message: string, details?: Problem['details']) {
    super(message);
    this.code = code;
    this.details = details;
  }

  static of({ code, message, details }: Problem) {
    return new Refusal(code, message, details);
  }

  static ofField(code: string, field: string, message: string) {
    return new Refusal(code, message, { fields: { [field]: message } });
  }
}

export const statusOf = ({ code }: Problem) => STATUS_OF[code] ?? BUSINESS_RULE_STATUS;

/** Whether the same call may succeed later. */
export const isTransient = (problem: Problem) =>
  statusOf(problem) >= 500 || problem.code === 'TOO_MANY_REQUESTS';

/** Any thrown value as plain data that is safe to show. */
export function problemOf(error: unknown): Problem {
  return error instanceof Refusal
    ? { code: error.code, message: error.message, details: error.details }
    : { code: 'SERVER_FAULT', message: 'Something went wrong on our side. Please try again.' };
}

export function found<T>(record: T | null | undefined, what: string): T {
  if (record == null) throw new Refusal('NOT_FOUND', `That ${what} could not be found.`);
  return record;
}
