/** The zoomable image with the station's pin. */
import type { DiagramEdition } from '@planeside/domain/diagram';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useDerivedValue, withTiming } from 'react-native-reanimated';
import { RAMP_PIN_SIZE, RampPin } from '../../components/diagram/RampPin';
import { getFitScale, projectToViewport, type Geometry } from './sheetGeometry';
import { CAMERA_TIMING, type SheetCamera } from './useSheetCamera';
import { useSheetGesture } from './useSheetGesture';

interface DiagramSheetProps {
  edition: DiagramEdition;
  uri: string | null;
  /** Shown while the full image is decoded. */
  placeholderUri: string | null;
  isVisible: boolean;
  camera: SheetCamera;
  geometry: Geometry;
  onError: () => void;
}

export function DiagramSheet(props: DiagramSheetProps) {
  const { edition, uri, placeholderUri, isVisible, camera, geometry, onError } = props;
  const { t } = useTranslation();
  const { icao, kind, pin } = edition;
  const { zoom, x, y } = camera;
  const { sheet, viewport } = geometry;
  const gesture = useSheetGesture(camera, geometry);
  const rotationRad = useDerivedValue(() => withTiming(geometry.rotationRad, CAMERA_TIMING));

  // The view has one screen pixel for each image pixel and is scaled from there, so it stays sharp at
  // full zoom even where the system rasterizes it before applying the transform.
  const pixelRatio = PixelRatio.get();
  const width = sheet.width / pixelRatio;
  const height = sheet.height / pixelRatio;
  const frame = { width, height, left: (viewport.width - width) / 2, top: (viewport.height - height) / 2 };

  const sheetTransform = useAnimatedStyle(() => {
    const fitScale = getFitScale({ sheet, viewport, rotationRad: rotationRad.get() });
    return {
      transform: [
        { rotate: `${rotationRad.get()}rad` },
        { translateX: x.get() * fitScale },
        { translateY: y.get() * fitScale },
        { scale: zoom.get() * fitScale * pixelRatio },
      ],
    };
  });

  const pinTransform = useAnimatedStyle(() => {
    if (!pin) return {};
    const currentCamera = { zoom: zoom.get(), x: x.get(), y: y.get() };
    const position = projectToViewport(pin, currentCamera, {
      sheet,
      viewport,
      rotationRad: rotationRad.get(),
    });
    return { transform: [{ translateX: position.x }, { translateY: position.y }] };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={[styles.viewport, !isVisible && styles.hidden]}>
        <Animated.View style={[styles.layer, frame, sheetTransform]}>
          <Image
            accessible
            accessibilityLabel={t('diagram.name', { icao })}
            source={uri}
            placeholder={placeholderUri}
            placeholderContentFit="fill"
            allowDownscaling={false}
            cachePolicy="memory"
            contentFit="fill"
            loading="eager"
            onError={onError}
            style={StyleSheet.absoluteFill}
          />
        </Animated.View>
        {pin && (
          <Animated.View
            accessible
            role="img"
            aria-label={t('diagram.pinLabel')}
            style={[styles.layer, styles.pin, pinTransform]}
          >
            {/* A runway diagram has the caption drawn in. */}
            <RampPin caption={kind === 'chart' ? t('diagram.pinCaption') : undefined} />
          </Animated.View>
        )}
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, overflow: 'hidden' },
  hidden: { opacity: 0 },
  layer: { position: 'absolute', pointerEvents: 'none' },
  pin: { left: -RAMP_PIN_SIZE / 2, top: -RAMP_PIN_SIZE / 2 },
});
