/** Station Detail, Overview: hours, address, notes and contacts. */
import type { StationDetail } from '@planeside/domain/station';
import { useTranslation } from 'react-i18next';
import { ContactCards } from '../../components/contact/ContactCards';
import { CopyButton } from '../../components/CopyButton';
import { AsOfNotice } from '../../components/FetchStatus';
import { OpeningHoursRow } from '../../components/OpeningHoursRow';
import { Card, Divider } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { CardColumns, ScrollBody } from '../../components/ui/ScrollBody';
import { Text } from '../../components/ui/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useStation } from '../../hooks/useNetwork';

export function OverviewTab({ station }: { station: StationDetail }) {
  const { t } = useTranslation();
  const { isWide } = useLayoutSize();
  const stationState = useStation(station.id);
  const cityAndCountry = `${station.city}, ${station.countryName}`;

  const notesCard = station.notes !== null && (
    <Card title={t('station.notes')}>
      <Text selectable>{station.notes}</Text>
    </Card>
  );
  return (
    <ScrollBody onRefresh={stationState.refetch}>
      <CardColumns
        first={
          <>
            <Card>
              <OpeningHoursRow station={station} />
              <Divider />
              <ListRow
                icon="place"
                title={station.address}
                detail={cityAndCountry}
                accessory={<CopyButton value={`${station.address}, ${cityAndCountry}`} />}
              />
            </Card>
            {isWide && notesCard}
          </>
        }
        second={<ContactCards station={station} />}
      />
      {!isWide && notesCard}
      <AsOfNotice state={stationState} />
    </ScrollBody>
  );
}
