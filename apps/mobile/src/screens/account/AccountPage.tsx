/** The frame of the signed-out screens: the brand header above a narrow form, or beside it on a tablet. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, TaxiwayArt } from '../../components/illustrations/Brand';
import { HeaderSurface } from '../../components/ui/Header';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createStyleHook } from '../../hooks/useTheme';
import { SPACE } from '../../theme/metrics';

export function AccountPage({ title, children }: { title: string; children: ReactNode }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide } = useLayoutSize();
  const { top, right, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.page}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        bounces={false}
        contentContainerStyle={[styles.content, isWide && styles.wideContent]}
      >
        <HeaderSurface style={[styles.hero, isWide && styles.wideHalf]}>
          <TaxiwayArt />
          <Column gap="sm" style={styles.brand}>
            <BrandMark />
            <Text variant="brand" color="onHeader" maxFontSizeMultiplier={1.2}>
              {t('common.appName')}
            </Text>
            <Text variant="lead" color="onHeaderSecondary" style={styles.tagline}>
              {t('account.tagline')}
            </Text>
          </Column>
        </HeaderSurface>
        <View style={isWide && [styles.wideHalf, { paddingTop: top, paddingRight: right }]}>
          <Column gap="md" style={[styles.form, { paddingBottom: bottom + SPACE.xl }]}>
            <Text role="heading" variant="headline">
              {title}
            </Text>
            {children}
          </Column>
        </View>
      </ScrollView>
      {/* The status bar's text is light, and the form can lie or scroll beneath it. */}
      <View style={[styles.statusBarBackdrop, { height: top }]} />
    </KeyboardAvoidingView>
  );
}

const useStyles = createStyleHook((palette) => ({
  page: { flex: 1, backgroundColor: palette.page },
  statusBarBackdrop: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    backgroundColor: palette.headerStart,
  },
  content: { flexGrow: 1 },
  wideContent: { flexDirection: 'row' },
  wideHalf: { flex: 1, maxHeight: '100%', justifyContent: 'center' },
  hero: { flexGrow: 1, maxHeight: 340, justifyContent: 'center', overflow: 'hidden' },
  brand: { paddingHorizontal: SPACE.sm, paddingTop: SPACE.lg, paddingBottom: SPACE.xxl + SPACE.md },
  tagline: { maxWidth: 210 },
  form: { alignSelf: 'center', width: '100%', maxWidth: 460, padding: SPACE.xl },
}));
