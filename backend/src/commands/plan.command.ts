import type { Command } from './command';

export const planCommand: Command = {
  usage: 'plan',
  run: () => Promise.reject(new Error('Not built yet')),
};
