/** The viewer's buttons and its zoom readout. */
import { useTranslation } from 'react-i18next';
import { TextInput, View, type TextInputProps } from 'react-native';
import Animated, { useAnimatedProps, type SharedValue } from 'react-native-reanimated';
import { IconButton } from '../../components/ui/Button';
import { createStyleHook } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import { TEXT_STYLES } from '../../theme/typography';
import { useIsLandscape } from './useIsLandscape';

const ZOOM_STEP_FACTOR = 2;

// Unlike a Text, a TextInput can change its text from the UI thread, without a React render.
const AnimatedTextInput = Animated.createAnimatedComponent(TextInput);

function ZoomReadout({ zoom }: { zoom: SharedValue<number> }) {
  const { t } = useTranslation();
  const animatedProps = useAnimatedProps<TextInputProps & { text: string }>(() => {
    const text = `${zoom.get().toFixed(1)}×`;
    return { text, defaultValue: text };
  });
  return (
    <AnimatedTextInput
      readOnly
      aria-label={t('diagram.zoom')}
      animatedProps={animatedProps}
      maxFontSizeMultiplier={1.2}
      style={useStyles().readout}
    />
  );
}

interface ViewerToolbarProps {
  zoom: SharedValue<number>;
  isNight: boolean;
  onZoom: (factor: number) => void;
  onFit: () => void;
  onRotate: () => void;
  onToggleNight: () => void;
}

export function ViewerToolbar({ zoom, isNight, onZoom, onFit, onRotate, onToggleNight }: ViewerToolbarProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View style={[styles.toolbar, useIsLandscape() ? styles.column : styles.row]}>
      <IconButton
        variant="header"
        icon="remove"
        label={t('diagram.zoomOut')}
        onPress={() => onZoom(1 / ZOOM_STEP_FACTOR)}
      />
      <IconButton
        variant="header"
        icon="add"
        label={t('diagram.zoomIn')}
        onPress={() => onZoom(ZOOM_STEP_FACTOR)}
      />
      <IconButton variant="header" icon="fit-screen" label={t('diagram.fit')} onPress={onFit} />
      <IconButton variant="header" icon="rotate-right" label={t('diagram.rotate')} onPress={onRotate} />
      <IconButton
        role="switch"
        aria-checked={isNight}
        variant={isNight ? 'accent' : 'header'}
        icon="nightlight"
        label={t('diagram.nightMode')}
        onPress={onToggleNight}
      />
      <ZoomReadout zoom={zoom} />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  toolbar: { alignItems: 'center', justifyContent: 'space-between' },
  row: { flexDirection: 'row' },
  column: { flexDirection: 'column-reverse', alignSelf: 'center', height: '100%', maxHeight: 340 },
  readout: {
    ...TEXT_STYLES.codeSmall,
    width: MIN_TARGET_SIZE,
    padding: 0,
    color: palette.onHeader,
    textAlign: 'center',
    pointerEvents: 'none',
  },
}));
