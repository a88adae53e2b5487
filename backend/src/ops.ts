import { productionAdapters } from './adapters/production';
import { openContext } from './backend';
import { briefingsCommand } from './commands/briefings.command';
import { planCommand } from './commands/plan.command';
import { remindersCommand } from './commands/reminders.command';
import { runProgram } from './config/program';

const commands = [planCommand, remindersCommand, briefingsCommand];

await runProgram(async (settings) => {
  const [name, ...args] = process.argv.slice(2);
  const command = commands.find(({ usage }) => usage.split(' ')[0] === name);
  if (!command) {
    throw new Error(
      ['Usage:', ...commands.map(({ usage }) => `  npm run ops -- ${usage}`)].join('\n'),
    );
  }
  const ctx = openContext(settings, productionAdapters(settings));
  console.log(await command.run(ctx, args));
  await ctx.db.destroy();
});
