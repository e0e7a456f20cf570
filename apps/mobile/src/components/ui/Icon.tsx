/** A decorative Material icon. The control or text beside it carries the meaning. */
import MaterialIcons from '@expo/vector-icons/MaterialIcons';
import { View } from 'react-native';
import { usePalette } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, RADIUS } from '../../theme/metrics';
import type { ColorRole, Tone } from '../../theme/palette';

export type IconName = keyof typeof MaterialIcons.glyphMap;

export function Icon({
  name,
  size = 20,
  color = 'action',
}: {
  name: IconName;
  size?: number;
  color?: ColorRole;
}) {
  return <MaterialIcons aria-hidden name={name} size={size} color={usePalette()[color]} />;
}

interface IconTileProps {
  name: IconName;
  tone?: Tone;
  size?: number;
  isRound?: boolean;
}

/** An icon on a tinted square or circle. */
export function IconTile({ name, tone = 'action', size = MIN_TARGET_SIZE, isRound }: IconTileProps) {
  const backgroundColor = usePalette()[`${tone}Tint`];
  const borderRadius = isRound ? RADIUS.round : RADIUS.control;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} color={tone} size={Math.max(size / 2, 16)} />
    </View>
  );
}
