/** The Profile tab's first card: who is signed in, and the contact details that requests carry. */
import type { Profile } from '@planeside/domain/profile';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/ui/Button';
import { Card, Divider, FactRow } from '../../components/ui/Card';
import { Icon } from '../../components/ui/Icon';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS } from '../../theme/metrics';

const DETAIL_FIELDS = ['phone', 'company', 'preferenceNotes'] as const;

/** The first letters of the first and last word. */
function getInitials(fullName: string): string {
  const [first = '', ...others] = fullName.split(/\s+/).map((word) => [...word][0]);
  return `${first}${others.at(-1) ?? ''}`.toUpperCase();
}

export function IdentityCard({ profile }: { profile: Profile }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasName = profile.fullName !== '';
  const filledFields = DETAIL_FIELDS.filter((field) => profile[field]);
  const isEmpty = !hasName && filledFields.length === 0;
  return (
    <Card>
      <Row gap="md">
        <View aria-hidden style={styles.avatar}>
          {hasName ? (
            <Text variant="header" color="onAction" allowFontScaling={false}>
              {getInitials(profile.fullName)}
            </Text>
          ) : (
            <Icon name="person" size={28} color="onAction" />
          )}
        </View>
        <Column grow>
          <Text variant="header">{profile.fullName || t('profile.details.noName')}</Text>
          <Text variant="detail" color="secondary">
            {profile.email}
          </Text>
        </Column>
      </Row>
      {isEmpty && <Text color="secondary">{t('profile.details.empty')}</Text>}
      {filledFields.length > 0 && <Divider />}
      {filledFields.map((field) => (
        <FactRow key={field} label={t(`profile.details.fields.${field}`)} value={profile[field] ?? ''} />
      ))}
      <Button
        variant="tint"
        icon={isEmpty ? 'add' : 'edit'}
        label={t(isEmpty ? 'profile.details.add' : 'profile.details.edit')}
        onPress={() => navigation.navigate('ContactDetails')}
      />
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  avatar: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: palette.action,
  },
}));
