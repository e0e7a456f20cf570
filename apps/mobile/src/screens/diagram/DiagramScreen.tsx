/** The full-screen diagram viewer. Its frame is always dark, and it keeps the screen awake. */
import type { StationDetail } from '@planeside/domain/station';
import { useKeepAwake } from 'expo-keep-awake';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MissingDiagram } from '../../components/diagram/DiagramStatus';
import { PendingScreen } from '../../components/PendingScreen';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { useStationDiagram } from '../../hooks/useDiagram';
import { useStation } from '../../hooks/useNetwork';
import { ColorSchemeContext, usePreferredColorScheme } from '../../hooks/useTheme';
import type { RootScreenProps } from '../../navigation/routes';
import { SavedDiagramViewer } from './SavedDiagramViewer';
import { ViewerFrame } from './ViewerFrame';

function StationDiagramViewer({ station }: { station: StationDetail }) {
  const diagram = useStationDiagram(station);
  const [isNight, setNight] = useState(usePreferredColorScheme() === 'dark');
  // Releasing the wake lock fails harmlessly when Android has already destroyed the activity.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });

  if (!diagram || diagram.availability === 'unsaved') {
    return (
      <ViewerFrame station={station}>
        <ScrollBody>
          <MissingDiagram icao={station.icao} diagram={diagram} />
        </ScrollBody>
      </ViewerFrame>
    );
  }
  return (
    <SavedDiagramViewer
      // An image view keeps its picture until the next one has loaded, so each picture gets its own.
      key={diagram.edition.day.sha256}
      station={station}
      diagram={diagram}
      isNight={isNight}
      onToggleNight={() => setNight(!isNight)}
    />
  );
}

export function DiagramScreen({ route }: RootScreenProps<'Diagram'>) {
  const { t } = useTranslation();
  const stationState = useStation(route.params.stationId);
  if (!stationState.data) return <PendingScreen title={t('diagram.kinds.chart')} state={stationState} />;
  return (
    <ColorSchemeContext value="dark">
      <StationDiagramViewer station={stationState.data} />
    </ColorSchemeContext>
  );
}
