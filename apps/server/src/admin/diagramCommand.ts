/** `admin diagram`. */
import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';
import { formatDate, formatZulu } from '@planeside/domain/time';
import type { Command } from 'commander';
import { OperatorError } from '../core/operatorError';
import type { PublishResult } from '../services/diagrams/publishing';
import type { PublishOptions } from '../services/diagrams/publishOptions';
import { withDatabase } from './withDatabase';

const MAX_FILE_MEGABYTES = 25;
const MAX_FILE_BYTES = MAX_FILE_MEGABYTES * 1e6;

async function readDiagramFile(filePath: string): Promise<Buffer> {
  // `end` is inclusive, so this reads at most one byte past the limit.
  const content = await buffer(createReadStream(filePath, { end: MAX_FILE_BYTES })).catch(
    (error: unknown) => {
      throw new OperatorError(`Cannot read ${filePath} (${(error as Error).message}).`, { cause: error });
    },
  );
  if (content.length > MAX_FILE_BYTES) {
    throw new OperatorError(`${filePath} is larger than the limit of ${MAX_FILE_MEGABYTES} MB.`);
  }
  return content;
}

function describeResult({ edition, isHiddenByChart }: PublishResult): string {
  const formatTime = (time: Date) => `${formatDate(time)} ${formatZulu(time)}`;
  const end = edition.effectiveUntil ? `until ${formatTime(edition.effectiveUntil)}` : 'with no end date';
  const imageSizes = Object.entries(edition.images).map(
    ([variant, webp]) => `${variant} ${Math.ceil(webp.length / 1000)} kB`,
  );
  const lines = [
    `Published the ${edition.icao} ${edition.kind === 'chart' ? 'chart' : 'runway diagram'}, effective ${formatTime(edition.effectiveFrom)} ${end}.`,
    `Images: ${edition.widthPx} × ${edition.heightPx} px; ${imageSizes.join(', ')}`,
    `Credit: ${edition.credit ?? 'none'}`,
    `Pins: ${edition.pins.map((pin) => pin.stationId).join(', ') || 'none'}`,
  ];
  if (isHiddenByChart)
    lines.push(`Users will not see it: the published chart of ${edition.icao} takes precedence.`);
  return lines.join('\n');
}

export function registerDiagramCommand(program: Command): void {
  program
    .command('diagram <icao> <file>')
    .description("publish an airport's chart (PDF, PNG or JPEG) or ground layout (GeoJSON)")
    .option('--from <time>', 'when the edition takes effect, such as 2027-01-21T09:01Z (default: now)')
    .option('--until <time>', 'when the edition expires')
    .option('--credit <text>', 'the publisher or copyright notice that users see')
    .option(
      '--pin <station:x,y>',
      "a station's ramp, as fractions of the width and height; repeat for several",
      (pin: string, previousPins: string[] = []) => [...previousPins, pin],
    )
    .action(async (icao: string, filePath: string, options: PublishOptions) => {
      const content = await readDiagramFile(filePath);
      // Imported here so that the other commands do not load sharp.
      const { publishDiagram } = await import('../services/diagrams/publishing');
      await withDatabase(async (database) => {
        console.log(describeResult(await publishDiagram(database, icao, content, options)));
      });
    });
}
