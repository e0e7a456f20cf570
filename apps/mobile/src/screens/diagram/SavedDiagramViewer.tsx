/** The viewer of an edition that is on the device. */
import type { StationDetail } from '@planeside/domain/station';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { getPaperColorRole } from '../../components/diagram/paperColor';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useSavedImage, type StationDiagram } from '../../hooks/useDiagram';
import { usePalette } from '../../hooks/useTheme';
import { clampToViewport, FIT_CAMERA, zoomAboutCenter } from './cameraRules';
import { DiagramSheet } from './DiagramSheet';
import type { Size } from './sheetGeometry';
import { useSheetCamera } from './useSheetCamera';
import { ViewerFrame } from './ViewerFrame';
import { ViewerToolbar } from './ViewerToolbar';

interface SavedDiagramViewerProps {
  station: StationDetail;
  diagram: StationDiagram;
  isNight: boolean;
  onToggleNight: () => void;
}

export function SavedDiagramViewer({ station, diagram, isNight, onToggleNight }: SavedDiagramViewerProps) {
  const { t } = useTranslation();
  const { store } = useAccount().diagrams;
  const runAction = useAction();
  const { edition } = diagram;
  const image = useSavedImage(isNight ? edition.night : edition.day);
  const thumbnail = useSavedImage(edition.thumbnail);
  const backgroundColor = usePalette()[getPaperColorRole(edition, isNight)];

  const camera = useSheetCamera();
  // The window stands in until the first layout, so that the image starts loading with the first render.
  const windowSize = useWindowDimensions();
  const [measuredViewport, setMeasuredViewport] = useState<Size | null>(null);
  const { width, height } = measuredViewport ?? windowSize;
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const geometry = useMemo(() => {
    const sheet = { width: edition.widthPx, height: edition.heightPx };
    return { sheet, viewport: { width, height }, rotationRad: (quarterTurnCount * Math.PI) / 2 };
  }, [edition.widthPx, edition.heightPx, width, height, quarterTurnCount]);

  // Rotating the sheet or the device can uncover a margin.
  useEffect(() => {
    camera.animateCamera(clampToViewport(camera.getCamera(), geometry));
  }, [camera, geometry]);

  /** A screen that is covered by another can report an empty layout. */
  function updateViewport(layout: Size): void {
    if (layout.width > 0 && layout.height > 0) setMeasuredViewport(layout);
  }

  function multiplyZoom(factor: number): void {
    camera.animateCamera(zoomAboutCenter(camera.getCamera(), camera.targetZoom.get() * factor, geometry));
  }

  return (
    <ViewerFrame
      station={station}
      diagram={diagram}
      onShare={() => runAction('share diagram', () => store.shareEdition(edition))}
      toolbar={
        <ViewerToolbar
          zoom={camera.zoom}
          isNight={isNight}
          onZoom={multiplyZoom}
          onFit={() => camera.animateCamera(FIT_CAMERA)}
          onRotate={() => setQuarterTurnCount(quarterTurnCount + 1)}
          onToggleNight={onToggleNight}
        />
      }
    >
      {image.hasFailed ? (
        <ScrollBody>
          <StateMessage
            drawing="diagram"
            title={t('diagram.unreadableTitle')}
            text={t('diagram.unreadableText')}
            action={{ label: t('common.retry'), icon: 'refresh', onPress: image.retry }}
          />
        </ScrollBody>
      ) : (
        <GestureHandlerRootView
          testID="diagram-viewport"
          onLayout={({ nativeEvent }) => updateViewport(nativeEvent.layout)}
          style={{ flex: 1, backgroundColor }}
        >
          <DiagramSheet
            uri={image.uri}
            placeholderUri={isNight ? null : thumbnail.uri}
            isVisible={measuredViewport !== null}
            edition={edition}
            camera={camera}
            geometry={geometry}
            onError={image.onError}
          />
        </GestureHandlerRootView>
      )}
    </ViewerFrame>
  );
}
