/** The entry point of `npm run admin`. */
import { Command } from 'commander';
import { runEntryPoint } from '../core/operatorError';
import { registerKeyCommands } from './keyCommands';

const program = new Command('npm run admin --').description(
  'Administer the Planeside database at DATABASE_URL.',
);
registerKeyCommands(program);

await runEntryPoint(() => program.parseAsync());
