/** A labeled on/off setting. The whole row is the target. */
import { View } from 'react-native';
import { createStyleHook } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface SwitchFieldProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  /** Puts the switch before the label instead of at the far end of the row. */
  isSwitchFirst?: boolean;
}

export function SwitchField({ label, detail, value, onChange, disabled, isSwitchFirst }: SwitchFieldProps) {
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={detail}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={[styles.row, isSwitchFirst && styles.switchFirstRow]}
    >
      <Column style={styles.labels}>
        <Text variant={isSwitchFirst ? 'body' : 'rowTitle'}>{label}</Text>
        {detail !== undefined && (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        )}
      </Column>
      <View style={[styles.track, value && styles.trackOn]}>
        <View style={styles.thumb} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook((palette) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.md,
    minHeight: MIN_TARGET_SIZE,
  },
  switchFirstRow: { flexDirection: 'row-reverse', justifyContent: 'flex-end' },
  labels: { flexShrink: 1 },
  track: { width: 46, padding: 3, borderRadius: RADIUS.round, backgroundColor: palette.fieldBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: palette.action },
  thumb: { width: 21, height: 21, borderRadius: RADIUS.round, backgroundColor: palette.onAction },
}));
