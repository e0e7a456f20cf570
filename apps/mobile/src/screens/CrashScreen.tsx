/** What the error boundary shows in place of the app, with the way back. */
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';
import { TabHeader } from '../components/ui/Header';
import { ScrollBody } from '../components/ui/ScrollBody';
import { Column } from '../components/ui/Stack';
import { StateMessage } from '../components/ui/StateMessage';
import { usePalette } from '../hooks/useTheme';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation();
  return (
    <Column grow style={{ backgroundColor: usePalette().page }}>
      <TabHeader title={t('common.appName')} />
      <ScrollBody>
        <StateMessage
          drawing="failed"
          title={t('account.crash.title')}
          text={t('account.crash.text')}
          action={{ label: t('account.crash.restart'), icon: 'refresh', onPress: resetErrorBoundary }}
        />
      </ScrollBody>
    </Column>
  );
}
