import type { Command } from './command';

export const remindersCommand: Command = {
  usage: 'reminders',
  run: () => Promise.reject(new Error('Not built yet')),
};
