/** The whole diagram at the size of a card. */
import type { DiagramEdition } from '@planeside/domain/diagram';
import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { getPaperColorRole } from '../../../components/diagram/paperColor';
import { RAMP_PIN_SIZE, RampPin } from '../../../components/diagram/RampPin';
import { useSavedImage } from '../../../hooks/useDiagram';
import { usePalette, usePreferredColorScheme } from '../../../hooks/useTheme';

export function DiagramThumbnail({ edition, maxHeight }: { edition: DiagramEdition; maxHeight: number }) {
  // The thumbnail exists only in day colors, which would glare in the dark theme.
  const isNight = usePreferredColorScheme() === 'dark';
  const { uri, onError } = useSavedImage(isNight ? edition.night : edition.thumbnail);
  const backgroundColor = usePalette()[getPaperColorRole(edition, isNight)];
  const aspectRatio = edition.widthPx / edition.heightPx;
  // A runway diagram has its stations drawn in.
  const pin = edition.kind === 'chart' ? edition.pin : null;

  return (
    <View aria-hidden style={[styles.frame, { backgroundColor }]}>
      <View style={{ width: '100%', maxWidth: maxHeight * aspectRatio }}>
        <Image
          alt=""
          source={uri}
          cachePolicy="memory"
          contentFit="contain"
          onError={onError}
          style={{ aspectRatio }}
        />
        {pin && (
          <View style={[styles.pin, { left: `${pin.x * 100}%`, top: `${pin.y * 100}%` }]}>
            <RampPin />
          </View>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', pointerEvents: 'none' },
  pin: { position: 'absolute', marginLeft: -RAMP_PIN_SIZE / 2, marginTop: -RAMP_PIN_SIZE / 2 },
});
