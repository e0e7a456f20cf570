/** A station's service, sales and after-hours contacts. While it is closed, after hours comes first. */
import { getAfterHoursNumber, getContact, getMainNumber } from '@planeside/domain/contactLinks';
import { getOpeningStatus } from '@planeside/domain/openingHours';
import type { Contact, StationDetail } from '@planeside/domain/station';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useContactActions } from '../../hooks/useContactActions';
import { useNow } from '../../hooks/useNow';
import type { TripView } from '../../services/outbox/tripViews';
import { SPACE } from '../../theme/metrics';
import { CopyButton } from '../CopyButton';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';

interface ContactLineProps {
  kind: 'call' | 'email';
  value: string;
  spokenLabel: string;
  onPress: () => void;
}

function ContactLine({ kind, value, spokenLabel, onPress }: ContactLineProps) {
  const { t } = useTranslation();
  return (
    <Row gap="xs" wrap>
      <Row gap="xs" style={styles.value}>
        <Text selectable variant={kind === 'call' ? 'rowTitle' : 'body'} grow>
          {value}
        </Text>
        <CopyButton value={value} />
      </Row>
      <Button
        variant="tint"
        icon={kind}
        label={t(`contact.${kind}`)}
        aria-label={spokenLabel}
        onPress={onPress}
        style={styles.button}
      />
    </Row>
  );
}

export function ContactCards({ station, tripView }: { station: StationDetail; tripView?: TripView }) {
  const { t } = useTranslation();
  const { startCall, startMail } = useContactActions(station, tripView);
  const isClosed = getOpeningStatus(station, useNow())?.isOpen === false;
  const contacts = [getContact(station, 'service'), getContact(station, 'sales')];
  const getNames = ({ role }: Contact) => ({
    station: station.name,
    role: t(`contact.role.${role}`).toLowerCase(),
  });

  const mainCards = contacts.map((contact) => {
    const number = getMainNumber(contact);
    return (
      <Card key={contact.role} title={t(`contact.role.${contact.role}`)} style={styles.card}>
        <ContactLine
          kind="call"
          value={number.display}
          spokenLabel={t('contact.callLabel', getNames(contact))}
          onPress={() => startCall(number)}
        />
        <ContactLine
          kind="email"
          value={contact.email}
          spokenLabel={t('contact.emailLabel', getNames(contact))}
          onPress={() => startMail(contact.email)}
        />
      </Card>
    );
  });

  const afterHoursCards = contacts.map((contact) => {
    const number = getAfterHoursNumber(contact);
    if (!number) return null;
    return (
      <Card
        key={contact.role}
        title={t(`contact.afterHours.${contact.role}`)}
        accessory={<Icon name="bedtime" size={16} color="secondary" />}
        style={styles.card}
      >
        <ContactLine
          kind="call"
          value={number.display}
          spokenLabel={t('contact.callAfterHoursLabel', getNames(contact))}
          onPress={() => startCall(number)}
        />
      </Card>
    );
  });

  return (
    <Column gap="md">
      {isClosed && afterHoursCards}
      {mainCards}
      {!isClosed && afterHoursCards}
    </Column>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACE.sm },
  // Side by side, the value takes the free width; once the row wraps, the button spans it.
  value: { flexGrow: 1000, flexBasis: 200 },
  button: { flexGrow: 1, minWidth: 98 },
});
