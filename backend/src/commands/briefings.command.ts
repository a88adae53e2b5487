import type { Command } from './command';

export const briefingsCommand: Command = {
  usage: 'briefings',
  run: () => Promise.reject(new Error('Not built yet')),
};
