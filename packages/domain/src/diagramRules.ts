/** Which edition of a diagram is in force, and how current it is. */
import type { DiagramEdition } from './diagram';
import { DAY_MS, toEpochMs, type Instant } from './time';

interface DatedEdition {
  kind: DiagramEdition['kind'];
  effectiveFrom: Instant;
}

export function hasEditionBegun(edition: DatedEdition, now: Instant): boolean {
  return toEpochMs(edition.effectiveFrom) <= toEpochMs(now);
}

/**
 * Returns the latest chart that has begun at `now`, even if it has expired. Without one, returns the
 * latest runway diagram that has begun, or `null`.
 */
export function findEditionInForce<Edition extends DatedEdition>(
  editions: readonly Edition[],
  now: Instant,
): Edition | null {
  const latestFirst = editions
    .filter((edition) => hasEditionBegun(edition, now))
    .sort((left, right) => toEpochMs(right.effectiveFrom) - toEpochMs(left.effectiveFrom));
  return latestFirst.find((edition) => edition.kind === 'chart') ?? latestFirst[0] ?? null;
}

/** Charts are revised on the 28-day AIRAC cycle. */
const REVISION_CYCLE_MS = 28 * DAY_MS;

/** `undated` and `aging` are for an edition without an end date, within one revision cycle and after it. */
export type EditionCurrency =
  { state: 'valid' | 'expired'; effectiveUntil: string } | { state: 'undated' | 'aging'; ageDays: number };

export function getEditionCurrency(
  { effectiveFrom, effectiveUntil }: Pick<DiagramEdition, 'effectiveFrom' | 'effectiveUntil'>,
  now: Instant,
): EditionCurrency {
  if (effectiveUntil !== null)
    return { state: toEpochMs(now) < toEpochMs(effectiveUntil) ? 'valid' : 'expired', effectiveUntil };
  const ageMs = Math.max(toEpochMs(now) - toEpochMs(effectiveFrom), 0);
  return { state: ageMs > REVISION_CYCLE_MS ? 'aging' : 'undated', ageDays: Math.floor(ageMs / DAY_MS) };
}
