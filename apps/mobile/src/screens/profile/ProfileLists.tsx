/** The Profile tab's cards of aircraft and of loyalty programs. */
import type { Aircraft, LoyaltyProgram } from '@planeside/domain/profile';
import { joinParts } from '@planeside/domain/requestText';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { StatusChip } from '../../components/ui/Chip';
import { ListRow } from '../../components/ui/ListRow';
import { Text } from '../../components/ui/Text';

const LOYALTY_ICONS = { hotel: 'hotel', car: 'directions-car' } as const;

export function AircraftList({ aircraft }: { aircraft: Aircraft[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('profile.aircraft.title')}>
      {aircraft.length === 0 && <Text color="secondary">{t('profile.aircraft.empty')}</Text>}
      {aircraft.map(({ id, tailNumber, type, isDefault }) => (
        <ListRow
          key={id}
          icon="flight"
          title={tailNumber}
          titleVariant="code"
          detail={type}
          accessory={isDefault && <StatusChip tone="info" label={t('profile.aircraft.default')} />}
          onPress={() => navigation.navigate('Aircraft', { aircraftId: id })}
        />
      ))}
      <Button
        variant="tint"
        icon="add"
        label={t('profile.aircraft.add')}
        onPress={() => navigation.navigate('Aircraft')}
      />
    </Card>
  );
}

export function LoyaltyProgramList({ programs }: { programs: LoyaltyProgram[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Card title={t('profile.loyalty.title')}>
      {programs.length === 0 && <Text color="secondary">{t('profile.loyalty.empty')}</Text>}
      {programs.map(({ id, kind, programName, memberNumber, preference }) => (
        <ListRow
          key={id}
          icon={LOYALTY_ICONS[kind]}
          title={programName}
          detail={joinParts(memberNumber, preference)}
          onPress={() => navigation.navigate('LoyaltyProgram', { programId: id })}
        />
      ))}
      <Button
        variant="tint"
        icon="add"
        label={t('profile.loyalty.add')}
        onPress={() => navigation.navigate('LoyaltyProgram')}
      />
    </Card>
  );
}
