/** The contact sheet: a station's contacts, or a number or address that the device could not open. */
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { closeContactSheet, useContactSheetStore, type UnopenedLink } from '../../stores/contactSheet';
import { CopyButton } from '../CopyButton';
import { OpeningHoursRow } from '../OpeningHoursRow';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { ContactCards } from './ContactCards';

function UnopenedLinkDetails({ kind, value, message }: UnopenedLink) {
  const { t } = useTranslation();
  return (
    <>
      <Text color="secondary">{t(`contact.unavailable.${kind}.text`)}</Text>
      <Card>
        <Text selectable variant="screenTitle" align="center">
          {value}
        </Text>
      </Card>
      <CopyButton value={value} label={t('common.copy')} />
      {message !== undefined && (
        <CopyButton value={message} label={t('contact.copyMessage')} variant="tint" />
      )}
    </>
  );
}

export function ContactSheet() {
  const { t } = useTranslation();
  const content = useContactSheetStore((state) => state.content);
  // Unmounted at sign-out: the next user must not see what was open.
  useEffect(() => closeContactSheet, []);

  if (!content) return null;
  if (content.kind !== 'station') {
    return (
      <Sheet title={t(`contact.unavailable.${content.kind}.title`)} onClose={closeContactSheet}>
        <UnopenedLinkDetails {...content} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('contact.contactStation', { station: content.station.name })} onClose={closeContactSheet}>
      <OpeningHoursRow station={content.station} />
      <ContactCards station={content.station} tripView={content.tripView} />
    </Sheet>
  );
}
