/** `admin key create | list | revoke`. */
import type { Command } from 'commander';
import { OperatorError } from '../core/operatorError';
import { createKey, listKeys, revokeKey } from '../services/backOfficeKeys';
import { withDatabase } from './withDatabase';

export function registerKeyCommands(program: Command): void {
  const keyCommand = program.command('key').description('manage back-office keys');

  keyCommand
    .command('create <name>')
    .description('create a key and print it on the last line')
    .option(
      '--station <id>',
      'limit the key to this station; repeat for several',
      (id: string, ids: string[]) => [...ids, id],
      [],
    )
    .action((name: string, options: { station: string[] }) =>
      withDatabase(async (database) => {
        const key = await createKey(database, name, options.station);
        console.log(`Created the key "${name}". Store it now; it cannot be shown again.\n${key}`);
      }),
    );

  keyCommand
    .command('list')
    .description('list the keys and their stations')
    .action(() =>
      withDatabase(async (database) => {
        const lines = (await listKeys(database)).map(
          (key) =>
            `${key.name}\t${key.stationIds?.join(',') ?? 'all stations'}\t${key.createdAt.toISOString()}`,
        );
        console.log(lines.join('\n') || 'There are no keys.');
      }),
    );

  keyCommand
    .command('revoke <name>')
    .description('revoke a key at once, on every instance')
    .action((name: string) =>
      withDatabase(async (database) => {
        if (!(await revokeKey(database, name))) throw new OperatorError(`There is no key named "${name}".`);
        console.log(`Revoked the key "${name}".`);
      }),
    );
}
