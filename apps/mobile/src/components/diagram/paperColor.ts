/** The background color of a diagram's image, so that the space around it matches. */
import type { DiagramEdition } from '@planeside/domain/diagram';
import type { ColorRole } from '../../theme/palette';

export function getPaperColorRole({ kind }: DiagramEdition, isNight: boolean): ColorRole {
  if (!isNight) return 'dayDiagram';
  return kind === 'chart' ? 'nightChart' : 'nightRunwayDiagram';
}
