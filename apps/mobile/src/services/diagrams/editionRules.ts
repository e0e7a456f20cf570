/** Which editions of a station's diagram the device needs, and which one it shows. */
import type { DiagramEdition, DiagramImage } from '@planeside/domain/diagram';
import { findEditionInForce, hasEditionBegun } from '@planeside/domain/diagramRules';
import type { StationDetail } from '@planeside/domain/station';

/** An edition whose three images are on the device. */
export interface SavedEdition extends DiagramEdition {
  /** The station that `pin` belongs to. Stations at one airport share everything else. */
  stationId: string;
}

export interface DiagramSelection {
  /** `superseded`: the edition in force is not on the device, and `edition` is an earlier one that is. */
  availability: 'saved' | 'superseded' | 'unsaved';
  edition: DiagramEdition;
}

export function listImages({ day, night, thumbnail }: DiagramEdition): DiagramImage[] {
  return [day, night, thumbnail];
}

/** An image that several editions share is stored, and counted, once. */
export function sumByteCounts(editions: readonly DiagramEdition[]): number {
  const byteCountByHash = new Map(
    editions.flatMap(listImages).map((image) => [image.sha256, image.byteCount]),
  );
  return [...byteCountByHash.values()].reduce((total, byteCount) => total + byteCount, 0);
}

/** Compares hashes, because correcting an edition's dates or pins changes its id but not its images. */
export function areImagesSaved(edition: DiagramEdition, savedEditions: readonly DiagramEdition[]): boolean {
  const savedHashes = savedEditions.flatMap(listImages).map((image) => image.sha256);
  return listImages(edition).every((image) => savedHashes.includes(image.sha256));
}

/** When `now` lags behind the server's clock, `diagramUrl` still names the edition that has begun. */
function findCurrentEdition(
  { diagrams, diagramUrl }: StationDetail,
  now: number,
): DiagramEdition | undefined {
  return findEditionInForce(diagrams, now) ?? diagrams.find((edition) => edition.day.url === diagramUrl);
}

/** The edition in force, then the coming ones. */
export function listRequiredEditions(station: StationDetail, now: number): DiagramEdition[] {
  const current = findCurrentEdition(station, now);
  return station.diagrams.filter((edition) => edition === current || !hasEditionBegun(edition, now));
}

/** `savedEditions` are those of `station.icao`. Returns `null` when the station has no diagram in force. */
export function selectDiagram(
  station: StationDetail,
  savedEditions: readonly SavedEdition[],
  now: number,
): DiagramSelection | null {
  const current = findCurrentEdition(station, now);
  if (!current) return null;
  if (areImagesSaved(current, savedEditions)) return { availability: 'saved', edition: current };

  const earlier = findEditionInForce(savedEditions, now);
  if (!earlier) return { availability: 'unsaved', edition: current };
  const pin = earlier.stationId === station.id ? earlier.pin : null;
  return { availability: 'superseded', edition: { ...earlier, pin } };
}
