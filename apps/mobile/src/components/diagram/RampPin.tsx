/** The amber dot that marks a station's ramp, in a halo that leaves the chart beneath it readable. */
import { StyleSheet, View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS } from '../../theme/metrics';
import { Text } from '../ui/Text';

export const RAMP_PIN_SIZE = 32;

export function RampPin({ caption }: { caption?: string }) {
  const styles = useStyles();
  return (
    <View style={styles.frame}>
      <View style={[StyleSheet.absoluteFill, styles.halo]} />
      <View style={styles.dot} />
      {caption !== undefined && (
        <View style={styles.captionFrame}>
          <View style={styles.caption}>
            <Text variant="caption" color="onAccent" maxFontSizeMultiplier={1.2}>
              {caption}
            </Text>
          </View>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: { width: RAMP_PIN_SIZE, height: RAMP_PIN_SIZE, alignItems: 'center', justifyContent: 'center' },
  halo: { borderRadius: RADIUS.round, backgroundColor: palette.accent, opacity: 0.3 },
  captionFrame: { position: 'absolute', top: RAMP_PIN_SIZE, width: 3 * RAMP_PIN_SIZE, alignItems: 'center' },
  caption: { paddingHorizontal: 6, borderRadius: RADIUS.chip, backgroundColor: palette.accent },
  dot: {
    width: 14,
    height: 14,
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: palette.onAccent,
    backgroundColor: palette.accent,
  },
}));
