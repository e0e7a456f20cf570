/** The editions that each station's detail lists at a given time. */
import type { DiagramEdition } from '@planeside/domain/diagram';
import { findEditionInForce, hasEditionBegun } from '@planeside/domain/diagramRules';
import type { StationDetail } from '@planeside/domain/station';
import type { Database } from '../../core/database';
import { groupBy } from '@planeside/domain/groupBy';
import type { ImageDigest } from '../../models/diagrams';
import { listEditions, type EditionSummary } from './storage';

export interface DiagramListing {
  getStationDiagrams: (station: {
    id: string;
    icao: string;
  }) => Pick<StationDetail, 'diagramUrl' | 'diagrams'>;
  /** False once an edition that the listing holds as coming has begun, or the reverse. */
  isValidAt: (time: Date) => boolean;
}

function toDiagramEdition(edition: EditionSummary, stationId: string, publicUrl: string): DiagramEdition {
  const toImage = (digest: ImageDigest) => ({
    url: `${publicUrl}/diagrams/${digest.sha256}.webp`,
    ...digest,
  });
  const pin = edition.pins.find((candidate) => candidate.stationId === stationId);
  return {
    id: edition.id,
    icao: edition.icao,
    kind: edition.kind,
    effectiveFrom: edition.effectiveFrom.toISOString(),
    effectiveUntil: edition.effectiveUntil?.toISOString() ?? null,
    credit: edition.credit,
    widthPx: edition.widthPx,
    heightPx: edition.heightPx,
    pin: pin ? { x: pin.x, y: pin.y } : null,
    day: toImage(edition.digests.day),
    night: toImage(edition.digests.night),
    thumbnail: toImage(edition.digests.thumbnail),
  };
}

export async function loadDiagramListing(
  database: Database,
  publicUrl: string,
  now: Date,
): Promise<DiagramListing> {
  const allEditions = await listEditions(database);
  const editionsByIcao = groupBy(allEditions, (edition) => edition.icao);
  const previousStart = allEditions.findLast((edition) => hasEditionBegun(edition, now))?.effectiveFrom;
  const nextStart = allEditions.find((edition) => !hasEditionBegun(edition, now))?.effectiveFrom;

  return {
    getStationDiagrams({ id, icao }) {
      const editions = (editionsByIcao.get(icao) ?? []).map((edition) =>
        toDiagramEdition(edition, id, publicUrl),
      );
      const current = findEditionInForce(editions, now);
      // A runway diagram that begins after a chart never comes into force, so it is not listed.
      const coming = editions.filter(
        (edition) =>
          !hasEditionBegun(edition, now) && edition === findEditionInForce(editions, edition.effectiveFrom),
      );
      return { diagramUrl: current?.day.url ?? null, diagrams: current ? [current, ...coming] : coming };
    },
    isValidAt: (time) => (!previousStart || previousStart <= time) && (!nextStart || time < nextStart),
  };
}
