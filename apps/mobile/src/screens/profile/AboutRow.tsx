/** The About row of the Profile tab, and its sheet with the version and credits. */
import Constants from 'expo-constants';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BrandMark } from '../../components/illustrations/Brand';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListRow';
import { Sheet } from '../../components/ui/Sheet';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';

export function AboutRow() {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const version = t('profile.about.version', { version: Constants.expoConfig?.version });
  return (
    <>
      <ListRow icon="info" title={t('profile.about.title')} detail={version} onPress={() => setOpen(true)} />
      {isOpen && (
        <Sheet title={t('profile.about.title')} onClose={() => setOpen(false)}>
          <Row gap="md">
            <BrandMark size={56} />
            <Column grow>
              <Text variant="header">{t('common.appName')}</Text>
              <Text color="secondary">{version}</Text>
            </Column>
          </Row>
          <Card title={t('profile.about.creditsTitle')} tabIndex={0}>
            {t('profile.about.credits', { returnObjects: true }).map(({ subject, source }) => (
              <Column key={subject}>
                <Text variant="bodyStrong">{subject}</Text>
                <Text variant="detail" color="secondary">
                  {source}
                </Text>
              </Column>
            ))}
          </Card>
        </Sheet>
      )}
    </>
  );
}
