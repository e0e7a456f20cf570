/** The viewer of an edition that is on the device. */
import type { StationDetail } from '@planeside/domain/station';
import { useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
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
  const backgroundColor = usePalette()[getPaperColorRole(edition, isNight)];

  const camera = useSheetCamera();
  const [viewport, setViewport] = useState<Size | null>(null);
  const [quarterTurnCount, setQuarterTurnCount] = useState(0);
  const geometry = useMemo(() => {
    const sheet = { width: edition.widthPx, height: edition.heightPx };
    return viewport && { sheet, viewport, rotationRad: (quarterTurnCount * Math.PI) / 2 };
  }, [edition.widthPx, edition.heightPx, viewport, quarterTurnCount]);

  // Rotating the sheet or the device can uncover a margin.
  useEffect(() => {
    if (geometry) camera.animateCamera(clampToViewport(camera.getCamera(), geometry));
  }, [camera, geometry]);

  /** A screen that is covered by another can report an empty layout. */
  function updateViewport({ width, height }: Size): void {
    if (width > 0 && height > 0) setViewport({ width, height });
  }

  function multiplyZoom(factor: number): void {
    if (geometry)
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
          {geometry && (
            <DiagramSheet
              uri={image.uri}
              edition={edition}
              camera={camera}
              geometry={geometry}
              onError={image.onError}
            />
          )}
        </GestureHandlerRootView>
      )}
    </ViewerFrame>
  );
}
