/** The Profile tab's settings, which apply to this device only. */
import { useTranslation } from 'react-i18next';
import { ChoiceChips } from '../../components/fields/ChoiceChips';
import { SwitchField } from '../../components/fields/SwitchField';
import { Card, Divider } from '../../components/ui/Card';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useAction } from '../../hooks/useAction';
import { useBiometricMethod, useBiometricSetting } from '../../hooks/useBiometrics';
import { usePlatform } from '../../hooks/usePlatform';
import { usePreferenceSaver } from '../../hooks/usePreferenceSaver';
import { usePreferenceStore } from '../../stores/preferences';

const THEMES = ['system', 'light', 'dark'] as const;

export function DeviceSettings() {
  const { t } = useTranslation();
  const platform = usePlatform();
  const runAction = useAction();
  const savePreference = usePreferenceSaver();
  const preferences = usePreferenceStore();
  const biometricMethod = useBiometricMethod();
  const biometricSetting = useBiometricSetting();

  function setNotificationsEnabled(notificationsEnabled: boolean): void {
    savePreference({ notificationsEnabled });
    if (notificationsEnabled)
      runAction('request notification permission', () => platform.notifications.requestPermission());
  }

  return (
    <Card title={t('profile.settings.title')}>
      {biometricMethod && (
        <>
          <SwitchField
            label={biometricMethod.title}
            detail={t(
              preferences.rememberMe ? 'account.biometrics.detail' : 'account.biometrics.enablesRememberMe',
            )}
            value={biometricSetting.choice === true && preferences.rememberMe}
            onChange={biometricSetting.setEnabled}
          />
          <Divider />
        </>
      )}
      <SwitchField
        label={t('profile.settings.notifications')}
        detail={t('profile.settings.notificationsDetail')}
        value={preferences.notificationsEnabled}
        onChange={setNotificationsEnabled}
      />
      <Divider />
      <Column gap="sm">
        <Text variant="rowTitle">{t('profile.settings.theme')}</Text>
        <ChoiceChips
          label={t('profile.settings.theme')}
          options={THEMES.map((value) => ({ value, label: t(`profile.settings.themes.${value}`) }))}
          value={preferences.theme}
          onChange={(theme) => savePreference({ theme })}
        />
      </Column>
    </Card>
  );
}
