/** Publishes a chart or a ground layout as an edition of an airport's diagram. */
import { findEditionInForce, hasEditionBegun } from '@planeside/domain/diagramRules';
import type { Database } from '../../core/database';
import { publishEvent } from '../../core/eventBus';
import { OperatorError } from '../../core/operatorError';
import { listAirports, type Airport } from './airports';
import { decodeImage, decodePdf } from './chartFile';
import { parseGroundLayout } from './geoJson';
import { encodeChart } from './images';
import { parsePublishOptions, type EditionDetails, type PublishOptions } from './publishOptions';
import { renderRunwayEdition } from './runwayEdition';
import {
  computeDigest,
  deleteEditions,
  insertEdition,
  updateEditions,
  type EditionSummary,
  type NewEdition,
} from './storage';

export interface PublishResult {
  edition: NewEdition;
  /** True for a runway diagram that users will not see, because a chart is in force when it begins. */
  isHiddenByChart: boolean;
}

/** Goes by the content, since a downloaded error page keeps the name of the chart. */
function detectFormat(content: Buffer): 'pdf' | 'image' | 'geoJson' {
  const header = content.toString('latin1', 0, 1024);
  if (header.startsWith('\x89PNG') || header.startsWith('\xff\xd8\xff')) return 'image';
  if (/^(\xef\xbb\xbf)?\s*\{/.test(header)) return 'geoJson';
  if (header.includes('%PDF-')) return 'pdf';
  throw new OperatorError('The file is not a chart. Give a PDF, PNG, JPEG or GeoJSON file.');
}

async function renderEdition(
  airport: Airport,
  content: Buffer,
  details: EditionDetails,
): Promise<NewEdition> {
  const format = detectFormat(content);
  if (format === 'geoJson') {
    if (details.pins.length > 0) {
      throw new OperatorError(
        '--pin does not apply to GeoJSON: a runway diagram marks each station at its lat and lng.',
      );
    }
    const { groundLayout, credit } = parseGroundLayout(content, airport);
    return renderRunwayEdition(airport, { ...details, groundLayout, credit: details.credit ?? credit });
  }
  const images = await encodeChart(
    format === 'pdf' ? await decodePdf(content, airport) : await decodeImage(content),
  );
  return { ...details, ...images, icao: airport.icao, kind: 'chart', airportHash: null, groundLayout: null };
}

/** False unless both editions have an end date: without one, the period is unknown. */
function arePeriodsDisjoint(first: EditionDetails, second: EditionDetails): boolean {
  if (!first.effectiveUntil || !second.effectiveUntil) return false;
  return first.effectiveUntil <= second.effectiveFrom || second.effectiveUntil <= first.effectiveFrom;
}

function isReplacedBy(existing: EditionSummary, edition: NewEdition, now: Date): boolean {
  if (existing.effectiveFrom.getTime() === edition.effectiveFrom.getTime()) return true;
  // Users need the edition in force until the coming one begins.
  if (hasEditionBegun(existing, now) && !hasEditionBegun(edition, now)) return false;
  // A diagram that the import drew has no date of its own to outrank a ground layout with.
  if (existing.kind === 'runway' && !existing.hasGroundLayout) return true;
  // The same picture again corrects the dates, unless it is an unchanged chart in another cycle.
  const isSamePicture = existing.digests.day.sha256 === computeDigest(edition.images.day).sha256;
  return isSamePicture && !arePeriodsDisjoint(existing, edition);
}

/** Throws an `OperatorError`, and changes nothing, if `content` or `options` cannot be published. */
export async function publishDiagram(
  database: Database,
  icao: string,
  content: Buffer,
  options: PublishOptions = {},
): Promise<PublishResult> {
  const [airport] = await listAirports(database, icao.trim().toUpperCase());
  if (!airport)
    throw new OperatorError(
      `No station is at the airport "${icao}". Check the ICAO code, or import the station first.`,
    );
  const edition = await renderEdition(airport, content, parsePublishOptions(options, airport, new Date()));

  return updateEditions(database, airport.icao, async (transaction, editions) => {
    const now = new Date();
    const sameKind = editions.filter(({ kind }) => kind === edition.kind);
    const replaced = sameKind.filter((existing) => isReplacedBy(existing, edition, now));
    const current = findEditionInForce(
      sameKind.filter((existing) => !replaced.includes(existing)),
      now,
    );
    if (current && current.effectiveFrom > edition.effectiveFrom) {
      throw new OperatorError(
        `${airport.icao} has a later edition in force. To replace it, leave out --from or give --from ${current.effectiveFrom.toISOString()}.`,
      );
    }
    await deleteEditions(transaction, replaced);
    await insertEdition(transaction, edition);
    await publishEvent(transaction, 'catalog_changed');

    const firstShownAt = Math.max(edition.effectiveFrom.getTime(), now.getTime());
    return {
      edition,
      isHiddenByChart:
        edition.kind === 'runway' && findEditionInForce(editions, firstShownAt)?.kind === 'chart',
    };
  });
}
