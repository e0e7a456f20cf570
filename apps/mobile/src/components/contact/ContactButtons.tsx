/** Call and E-mail for a trip, each one tap from the station's service desk. */
import type { StationDetail } from '@planeside/domain/station';
import { useTranslation } from 'react-i18next';
import { useContactActions } from '../../hooks/useContactActions';
import type { TripView } from '../../services/outbox/tripViews';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';

export function ContactButtons({ station, tripView }: { station: StationDetail; tripView: TripView }) {
  const { t } = useTranslation();
  const { startCall, startMail } = useContactActions(station, tripView);
  const mailLabel = t(
    tripView.delivery?.subject === 'request' ? 'contact.emailRequest' : 'contact.emailStation',
  );
  return (
    <Row wrap>
      <Button grow variant="tint" icon="call" label={t('contact.callStation')} onPress={startCall} />
      <Button grow variant="tint" icon="email" label={mailLabel} onPress={startMail} />
    </Row>
  );
}
