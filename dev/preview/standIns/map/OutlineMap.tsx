/** A stand-in for the system's map: country outlines drawn locally, without a tile host. */
import { IconButton } from '@planeside/mobile/src/components/ui/Button';
import { Divider } from '@planeside/mobile/src/components/ui/Card';
import { Text } from '@planeside/mobile/src/components/ui/Text';
import { createStyleHook } from '@planeside/mobile/src/hooks/useTheme';
import type { MapMarker, MapViewProps } from '@planeside/mobile/src/platform/mapView';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '@planeside/mobile/src/theme/metrics';
import { useLayoutEffect, useRef, useState, type CSSProperties } from 'react';
import { StyleSheet, View } from 'react-native';
import { MarkerLayer } from './MarkerLayer';
import { drawOutlines } from './outlines';
import type { Size } from './projection';
import { useViewport } from './useViewport';

const SURFACE_STYLE: CSSProperties = {
  position: 'absolute',
  inset: 0,
  overflow: 'clip',
  cursor: 'grab',
  touchAction: 'none',
};
const CANVAS_STYLE: CSSProperties = { position: 'absolute', width: '100%', height: '100%' };

function MapLayers<Item extends MapMarker>({
  surface,
  size,
  ...props
}: MapViewProps<Item> & { surface: HTMLElement; size: Size }) {
  const styles = useStyles();
  const canvas = useRef<HTMLCanvasElement>(null);
  const { viewport, zoomBy } = useViewport(surface, size, props.region);

  useLayoutEffect(() => {
    if (canvas.current) drawOutlines(canvas.current, viewport, props.colorScheme);
  }, [viewport, props.colorScheme]);

  return (
    <>
      <canvas ref={canvas} aria-hidden style={CANVAS_STYLE} />
      <MarkerLayer {...props} viewport={viewport} />
      <View style={styles.zoomButtons}>
        <IconButton variant="plain" icon="add" label="Zoom the map in" onPress={() => zoomBy(2)} />
        <Divider />
        <IconButton variant="plain" icon="remove" label="Zoom the map out" onPress={() => zoomBy(0.5)} />
      </View>
      <Text variant="detail" color="neutral" style={styles.credit}>
        Natural Earth
      </Text>
    </>
  );
}

export function OutlineMap<Item extends MapMarker>(props: MapViewProps<Item>) {
  const [surface, setSurface] = useState<HTMLElement | null>(null);
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={StyleSheet.absoluteFill}
      // A screen that another one covers reports a size of 0.
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      <div ref={setSurface} role="region" aria-label="Map" style={SURFACE_STYLE}>
        {surface && size && <MapLayers {...props} surface={surface} size={size} />}
      </div>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  zoomButtons: {
    position: 'absolute',
    // Below the app's own button in this corner.
    top: SPACE.md + MIN_TARGET_SIZE + SPACE.sm,
    right: SPACE.lg,
    borderRadius: RADIUS.round,
    backgroundColor: palette.card,
    boxShadow: `inset 0 0 0 1px ${palette.cardBorder}`,
  },
  credit: { position: 'absolute', left: SPACE.lg, bottom: 6, fontSize: 11, pointerEvents: 'none' },
}));
