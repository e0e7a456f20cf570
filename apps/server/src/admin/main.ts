/** The entry point of `npm run admin`. */
import { Command } from 'commander';
import { runEntryPoint } from '../core/operatorError';
import { registerDiagramCommand } from './diagramCommand';
import { registerKeyCommands } from './keyCommands';
import { registerNetworkCommands } from './networkCommands';

const program = new Command('npm run admin --').description(
  'Administer the Planeside database at DATABASE_URL.',
);
registerNetworkCommands(program);
registerDiagramCommand(program);
registerKeyCommands(program);

await runEntryPoint(() => program.parseAsync());
