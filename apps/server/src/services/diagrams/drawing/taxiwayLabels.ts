/** Places taxiway letters on their centerlines. */
import { groupBy } from '@planeside/domain/groupBy';
import { clampValue, getDistance, type Point } from './geometry';
import { createLabel, type LabelPlacer } from './labels';
import type { Sheet } from './sheet';
import { hasGlyphs, shapeText } from './text';

/** One line of a taxiway, as evenly spaced points. A taxiway may consist of several. */
interface TaxiwaySection {
  designator: string | null;
  samples: Point[];
}

const FONT_SIZE_M = 40;
const MIN_FONT_SIZE = 5.5;
const MAX_FONT_SIZE = 12;
const CROWDED_FONT_SCALE = 0.7;
const REPEAT_DISTANCE = 150;

/** The points of the longest section come first, each section's from its middle outward. */
function listPreferredPoints(sections: TaxiwaySection[]): Point[] {
  return sections
    .toSorted((left, right) => right.samples.length - left.samples.length)
    .flatMap(({ samples }) => {
      const middleIndex = Math.floor(samples.length / 2);
      return [...samples.slice(middleIndex), ...samples.slice(0, middleIndex).reverse()];
    });
}

export function placeTaxiwayLabels(placer: LabelPlacer, sections: TaxiwaySection[], sheet: Sheet): void {
  const fontSize = clampValue(FONT_SIZE_M * sheet.unitsPerMeter, MIN_FONT_SIZE, MAX_FONT_SIZE);
  const taxiways = [...groupBy(sections, (section) => section.designator ?? '')]
    .filter(([designator]) => designator !== '' && hasGlyphs(designator, 'mono'))
    .map(([designator, ownSections]) => ({ designator, points: listPreferredPoints(ownSections) }))
    .sort((left, right) => left.points.length - right.points.length);

  // Each taxiway gets one label before any gets a second. The shortest have the least choice and go first.
  for (const { designator, points } of taxiways) {
    const texts = [fontSize, fontSize * CROWDED_FONT_SCALE].map((size) =>
      shapeText(designator, 'mono', size),
    );
    placer.placeLabel(texts.flatMap((text) => points.map((point) => createLabel('taxiway', text, point))));
  }

  for (const { designator, points } of taxiways) {
    const text = shapeText(designator, 'mono', fontSize);
    for (const point of points) {
      const isLabeledNearby = placer.labels.some(
        (label) =>
          label.text.content === designator && getDistance(label.box.center, point) < REPEAT_DISTANCE,
      );
      if (!isLabeledNearby) placer.placeLabel([createLabel('taxiway', text, point)]);
    }
  }
}
