/** A compass whose pointer sits where the wind comes from. The Wind line beside it says the same in words. */
import type { Conditions, Wind } from '@planeside/domain/weatherConditions';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';
import { usePalette } from '../../../hooks/useTheme';
import { TEXT_STYLES } from '../../../theme/typography';
import { convertSpeed } from '../../../utils/conditionText';

const SIZE = 104;
const TICK_DEGREES = Array.from({ length: 12 }, (_, index) => index * 30);

export function WindDial({ wind, unit }: { wind: Wind | null; unit: Conditions['windUnit'] }) {
  const palette = usePalette();
  const isBlowing = wind !== null && wind.speedKt > 0;
  const captionProps = {
    fill: palette.secondary,
    fontFamily: TEXT_STYLES.body.fontFamily,
    textAnchor: 'middle',
  } as const;
  return (
    <Svg aria-hidden width={SIZE} height={SIZE} viewBox="-52 -52 104 104">
      <Circle r={51} fill={palette.inset} stroke={palette.cardBorder} />
      {TICK_DEGREES.map((degrees) => (
        <Line
          key={degrees}
          y1={-50}
          y2={degrees % 90 === 0 ? -42 : -45}
          stroke={palette.fieldBorder}
          transform={`rotate(${degrees})`}
        />
      ))}
      <SvgText {...captionProps} y={-22} fontSize={11}>
        N
      </SvgText>
      <SvgText
        {...captionProps}
        y={8}
        fontSize={24}
        fontFamily={TEXT_STYLES.headline.fontFamily}
        fill={palette.text}
      >
        {wind ? String(convertSpeed(wind.speedKt, unit)) : '–'}
      </SvgText>
      <SvgText {...captionProps} y={23} fontSize={12}>
        {unit}
      </SvgText>
      {isBlowing && wind.dirDeg !== null && (
        <Path d="M-8 -50L0 -32L8 -50L0 -46z" fill={palette.star} transform={`rotate(${wind.dirDeg})`} />
      )}
      {isBlowing && wind.dirDeg === null && !wind.isDirectionMissing && (
        <Circle r={38} fill="none" stroke={palette.star} strokeWidth={2} strokeDasharray="4 6" />
      )}
    </Svg>
  );
}
