import { execFile } from 'node:child_process';
import { tmpdir } from 'node:os';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

const ENTRY = fileURLToPath(new URL('../../backend/dist/ops.js', import.meta.url));

/** Runs one of the operator's commands from the build, and gives what it printed. */
export const operate = async (env: Record<string, string>, ...command: string[]) =>
  (await promisify(execFile)(process.execPath, [ENTRY, ...command], { env, cwd: tmpdir() })).stdout;
