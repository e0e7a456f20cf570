/** `admin import` and `admin export`. Their modules load on use, so that other commands start quickly. */
import type { Command } from 'commander';
import type { Database } from '../core/database';
import type { ImportOptions } from '../services/network/importNetwork';
import { withDatabase } from './withDatabase';

const AIRPORTS_PER_PROGRESS_LINE = 10;

function printProgress(completedCount: number, totalCount: number): void {
  if ([1, totalCount].includes(completedCount) || completedCount % AIRPORTS_PER_PROGRESS_LINE === 0) {
    console.log(`Runway diagrams: ${completedCount} of ${totalCount} drawn.`);
  }
}

async function redrawDiagrams(database: Database): Promise<void> {
  const { redrawRunwayDiagrams } = await import('../services/diagrams/runwayDiagrams');
  await redrawRunwayDiagrams(database, { onProgress: printProgress });
}

export function registerNetworkCommands(program: Command): void {
  program
    .command('import <path>')
    .description('load the network from a directory of CSV files or one .xlsx workbook')
    .option('--dry-run', 'print the changes and write nothing')
    .option('--retire', 'retire the stations that the files leave out')
    .action((inputPath: string, options: ImportOptions) =>
      withDatabase(async (database) => {
        const { importNetwork } = await import('../services/network/importNetwork');
        const { formatImportSummary } = await import('../services/network/importSummary');
        const result = await importNetwork(database, inputPath, options);
        console.log(formatImportSummary(result, options));
        if (!options.dryRun) await redrawDiagrams(database);
      }),
    );

  program
    .command('export <directory>')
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
