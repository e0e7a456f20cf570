/** Station Detail, Airport: the diagram, frequencies and runways. */
import type { StationDetail } from '@planeside/domain/station';
import { FrequencyCard } from '../../../components/diagram/FrequencyCard';
import { AsOfNotice } from '../../../components/FetchStatus';
import { CardColumns, ScrollBody } from '../../../components/ui/ScrollBody';
import { useStation } from '../../../hooks/useNetwork';
import { DiagramCard } from './DiagramCard';
import { RunwayCard } from './RunwayCard';

export function AirportTab({ station }: { station: StationDetail }) {
  const stationState = useStation(station.id);
  return (
    <ScrollBody onRefresh={stationState.refetch}>
      <CardColumns
        first={<DiagramCard station={station} />}
        second={
          <>
            <FrequencyCard frequencies={station.frequencies} />
            {station.runways.length > 0 && <RunwayCard runways={station.runways} />}
          </>
        }
      />
      <AsOfNotice state={stationState} />
    </ScrollBody>
  );
}
