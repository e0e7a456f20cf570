/** The drawings of empty, failed and finished states: a subject on a disc, often with a badge. */
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import Svg, { Circle, Ellipse, G, Path } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import type { ColorRole } from '../../theme/palette';

/** `outline` is filled and stroked; `detail` is drawn over it in a lighter stroke. */
const SUBJECTS = {
  form: {
    outline: 'M56 22h48a8 8 0 0 1 8 8v68a8 8 0 0 1-8 8H56a8 8 0 0 1-8-8V30a8 8 0 0 1 8-8z',
    detail: 'M61 44h38M61 58h38M61 72h20',
  },
  star: { outline: 'M80 24l12 25 27 4-20 19 5 27-24-13-24 13 5-27-20-19 27-4z', detail: 'M72 68q8 7 16 0' },
  suitcase: {
    outline:
      'M68 40V26h24v14M58 40h44a8 8 0 0 1 8 8v48a8 8 0 0 1-8 8H58a8 8 0 0 1-8-8V48a8 8 0 0 1 8-8zM62 104v5M98 104v5',
    detail: 'M65 56v32M80 56v32M95 56v32',
  },
  bell: {
    outline: 'M70 94a10 10 0 0 0 20 0M46 92c7-8 9-14 9-34a25 27 0 0 1 50 0c0 20 2 26 9 34zM80 30v-7',
    detail: 'M67 58q1-12 11-14',
  },
  magnifier: { outline: 'M74 30a28 28 0 1 0 .1 0zM94 80l6-5 22 23-8 8z', detail: 'M59 56q2-12 14-13' },
  cloud: {
    outline: 'M54 90a19 19 0 0 1-2-38 28 28 0 0 1 54 2 18 18 0 0 1 1 36z',
    detail: 'M60 72h24',
  },
  pin: {
    outline: 'M80 108C62 88 51 72 51 54a29 29 0 0 1 58 0c0 18-11 34-29 54z',
    detail: 'M80 43a11 11 0 1 0 .1 0',
  },
  chart: {
    outline: 'M40 34l27-8 26 8 27-8v70l-27 8-26-8-27 8z',
    detail: 'M54 84l50-38M62 46l22 40',
  },
};

const BADGES = {
  clock: { fill: 'accent', stroke: 'onAccent', path: 'M114 80v11l7 5' },
  check: { fill: 'good', stroke: 'card', path: 'M105 90l7 7 12-13' },
  plus: { fill: 'accent', stroke: 'onAccent', path: 'M114 81v18M105 90h18' },
  cross: { fill: 'accent', stroke: 'onAccent', path: 'M107 83l14 14M121 83l-14 14' },
  alert: { fill: 'danger', stroke: 'card', path: 'M114 80v11M114 99v.5' },
} satisfies Record<string, { fill: ColorRole; stroke: ColorRole; path: string }>;

const DRAWINGS = {
  sent: [SUBJECTS.form, BADGES.check],
  queued: [SUBJECTS.form, BADGES.clock],
  refused: [SUBJECTS.form, BADGES.alert],
  drafts: [SUBJECTS.form, BADGES.plus],
  favorites: [SUBJECTS.star, BADGES.plus],
  trips: [SUBJECTS.suitcase, BADGES.plus],
  inbox: [SUBJECTS.bell, BADGES.check],
  search: [SUBJECTS.magnifier, null],
  places: [SUBJECTS.pin, null],
  diagram: [SUBJECTS.chart, BADGES.cross],
  offline: [SUBJECTS.cloud, BADGES.cross],
  failed: [SUBJECTS.cloud, BADGES.alert],
} as const;

export type DrawingName = keyof typeof DRAWINGS;

// In a shorter window, the full size would push the message's button off the screen.
const FULL_SIZE_MIN_WINDOW_HEIGHT = 640;
const REDUCED_SCALE = 0.6;

export function Drawing({ name }: { name: DrawingName }): ReactNode {
  const palette = usePalette();
  const [subject, badge] = DRAWINGS[name];
  const scale = useWindowDimensions().height >= FULL_SIZE_MIN_WINDOW_HEIGHT ? 1 : REDUCED_SCALE;
  return (
    <Svg aria-hidden width={160 * scale} height={138 * scale} viewBox="0 0 160 138">
      <Circle cx={80} cy={62} r={58} fill={palette.actionTint} />
      <Ellipse cx={80} cy={128} rx={60} ry={6} fill={palette.cardBorder} />
      <G strokeLinecap="round" strokeLinejoin="round" fill="none">
        <Path d={subject.outline} fill={palette.card} stroke={palette.action} strokeWidth={3} />
        <Path d={subject.detail} stroke={palette.action} strokeOpacity={0.35} strokeWidth={5} />
        {badge && (
          <Circle cx={114} cy={90} r={21} fill={palette[badge.fill]} stroke={palette.page} strokeWidth={4} />
        )}
        {badge && <Path d={badge.path} stroke={palette[badge.stroke]} strokeWidth={4} />}
      </G>
    </Svg>
  );
}
