import { bookingSamples } from './booking.samples';
import { coreSamples } from './core.samples';
import { daySamples } from './day.samples';
import { deliverySamples } from './delivery.samples';
import { editsSamples } from './edits.samples';
import { fieldSamples } from './field.samples';
import { mediaSamples } from './media.samples';
import { moneySamples } from './money.samples';
import { spreadsheetsSamples } from './spreadsheets.samples';

export const samples = {
  ...coreSamples,
  ...fieldSamples,
  ...daySamples,
  ...mediaSamples,
  ...deliverySamples,
  ...moneySamples,
  ...bookingSamples,
  ...editsSamples,
  ...spreadsheetsSamples,
};
