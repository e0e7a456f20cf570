/** The frame of a signed-in screen: header, offline strip, content, and a footer that clears the keyboard. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutters } from '../hooks/useGutters';
import { createStyleHook } from '../hooks/useTheme';
import { useUnsentTrips } from '../hooks/useTrips';
import { useConnectionStore } from '../stores/connection';
import { FORM_MAX_WIDTH, SPACE } from '../theme/metrics';
import { Notice } from './ui/Notice';
import { Column } from './ui/Stack';

function OfflineStrip() {
  const { t } = useTranslation();
  const count = useUnsentTrips().filter((view) => !view.delivery?.refusal).length;
  const text = count > 0 ? t('common.offlineWithUnsent', { count }) : t('common.offline');
  return (
    <Notice isStrip aria-live="polite" tone="caution" icon="cloud-off" text={text} style={useGutters()} />
  );
}

export function Screen({
  header,
  footer,
  children,
}: {
  header: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
}) {
  const styles = useStyles();
  const gutters = useGutters();
  const { bottom } = useSafeAreaInsets();
  const isOnline = useConnectionStore((connection) => connection.isOnline);
  const footerPadding = Math.max(bottom, SPACE.md);
  // The keyboard covers the bottom inset, so the footer's padding for that inset may go behind it.
  const keyboardOffset = footer ? SPACE.md - footerPadding : 0;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={keyboardOffset} style={styles.screen}>
      {header}
      {!isOnline && <OfflineStrip />}
      <Column grow>{children}</Column>
      {footer ? (
        <View style={[styles.footer, gutters, { paddingBottom: footerPadding }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  footer: {
    paddingTop: SPACE.md,
    borderTopWidth: 1,
    borderTopColor: palette.cardBorder,
    backgroundColor: palette.card,
  },
  footerContent: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: FORM_MAX_WIDTH - 2 * SPACE.lg,
    gap: SPACE.sm,
  },
}));
