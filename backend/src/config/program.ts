import { config } from 'dotenv';
import { readSettings, type Settings } from './settings';

/** Runs an entry point on the environment's settings, and exits with a plain message if it fails. */
export async function runProgram(main: (settings: Settings) => Promise<void>) {
  config({ quiet: true });
  try {
    await main(readSettings(process.env));
  } catch (error) {
    console.error((error instanceof Error && error.message) || error);
    process.exit(1);
  }
}
