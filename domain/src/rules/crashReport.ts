interface Report {
  exception?: { values?: { value?: string }[] };
}

const KEPT = [
  'event_id',
  'timestamp',
  'platform',
  'level',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];

/**
 * A Sentry event cut down to the kind of error and where in the code it arose. Even the message
 * goes, because one from a mail server or a parser can quote an address or a door code.
 */
export function withoutPersonalData<R extends Report>(report: R): R {
  const kept = Object.entries(report).filter(([name]) => KEPT.includes(name));
  const values = report.exception?.values?.map((error) => ({
    ...error,
    value: 'Message withheld',
  }));
  return { ...Object.fromEntries(kept), exception: { values } } as R;
}
