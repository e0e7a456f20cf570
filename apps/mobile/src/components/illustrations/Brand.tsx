/** The Planeside mark, and the taxiway that decorates the sign-in header. */
import { useWindowDimensions } from 'react-native';
import Svg, { G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../hooks/useTheme';
import { BRAND_MARK } from '../../theme/brandMark';

export function BrandMark({ size = 64 }: { size?: number }) {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} rx={14} fill={palette.brandTile} />
      <Path d={BRAND_MARK.aircraft} fill={palette.onHeader} />
      <Path d={BRAND_MARK.standMarking} stroke={palette.accent} strokeWidth={3} strokeLinecap="round" />
    </Svg>
  );
}

const TAXIWAY_BOTTOM_Y = 330;

/** Anchored to the bottom right corner of its parent, which must clip it. */
export function TaxiwayArt() {
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const topY = TAXIWAY_BOTTOM_Y - height;
  const centerline = `M210 ${topY}V190C210 285 70 275 40 360`;
  return (
    <Svg
      aria-hidden
      width={270}
      height={height}
      viewBox={`0 ${topY} 270 ${height}`}
      style={{ position: 'absolute', right: 0, bottom: 0 }}
    >
      <Path d={centerline} fill="none" stroke={palette.onHeader} strokeOpacity={0.08} strokeWidth={74} />
      <G fill="none" stroke={palette.accent} strokeWidth={2.5}>
        <Path d={centerline} />
        <Path d="M173 108h74M173 115h74" strokeDasharray="9 7" />
        <Path d="M173 122h74M173 129h74" />
      </G>
    </Svg>
  );
}
