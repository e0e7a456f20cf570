/** `admin import` and `admin export`. Their modules load on use, so that other commands start quickly. */
import type { Command } from 'commander';
import type { ImportOptions } from '../services/network/importNetwork';
import { withDatabase } from './withDatabase';

export function registerNetworkCommands(program: Command): void {
  program
    .command('import <path>')
    .description('load the network from a folder of CSV files or one .xlsx workbook')
    .option('--dry-run', 'print the changes and write nothing')
    .option('--retire', 'retire the stations that the files leave out')
    .action((inputPath: string, options: ImportOptions) =>
      withDatabase(async (database) => {
        const { importNetwork } = await import('../services/network/importNetwork');
        const { formatImportSummary } = await import('../services/network/importSummary');
        const result = await importNetwork(database, inputPath, options);
        console.log(formatImportSummary(result, options));
      }),
    );

  program
    .command('export <folder>')
    .description('write the network as the CSV files that import reads')
    .action((outputDirectory: string) =>
      withDatabase(async (database) => {
        const { exportNetwork } = await import('../services/network/exportNetwork');
        const stationCount = await exportNetwork(database, outputDirectory);
        console.log(
          `Exported ${stationCount} ${stationCount === 1 ? 'station' : 'stations'} to ${outputDirectory}.`,
        );
      }),
    );
}
