/** The navy headers: a large one for each tab, and a compact one for screens that open above the tabs. */
import { useNavigation } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { StyleProp, ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGutters } from '../../hooks/useGutters';
import { usePalette } from '../../hooks/useTheme';
import { MIN_TARGET_SIZE, SPACE } from '../../theme/metrics';
import { IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

/** The gradient, with its content clear of the status bar. */
export function HeaderSurface({ children, style }: { children: ReactNode; style?: StyleProp<ViewStyle> }) {
  const { headerStart, headerEnd } = usePalette();
  const paddingTop = useSafeAreaInsets().top + SPACE.md;
  return (
    <LinearGradient
      colors={[headerStart, headerEnd]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 1 }}
      style={[useGutters(), { paddingTop, paddingBottom: SPACE.md, gap: SPACE.md }, style]}
    >
      {children}
    </LinearGradient>
  );
}

interface HeaderProps {
  title: string;
  /** Shown opposite the title. */
  accessory?: ReactNode;
  /** Shown below the title. */
  children?: ReactNode;
}

export function TabHeader({ title, accessory, children }: HeaderProps) {
  return (
    <HeaderSurface>
      <Row justify="space-between" wrap style={{ minHeight: MIN_TARGET_SIZE, alignContent: 'center' }}>
        <Text role="heading" variant="screenTitle" color="onHeader" maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        {accessory}
      </Row>
      {children}
    </HeaderSurface>
  );
}

interface StackHeaderProps extends HeaderProps {
  /** A reference, shown monospaced after `title`. */
  titleCode?: string;
  /** An ICAO code, shown in amber before `subtitle`. */
  code?: string;
  subtitle?: string;
  maxSubtitleLines?: number;
  hasBackButton?: boolean;
}

export function StackHeader({
  title,
  titleCode,
  code,
  subtitle,
  maxSubtitleLines = 2,
  accessory,
  children,
  hasBackButton = true,
}: StackHeaderProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <HeaderSurface>
      <Row gap="md" style={{ minHeight: MIN_TARGET_SIZE }}>
        {hasBackButton && (
          <IconButton
            variant="header"
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
        <Column grow>
          <Text
            role="heading"
            variant="header"
            color="onHeader"
            numberOfLines={2}
            maxFontSizeMultiplier={1.4}
          >
            {title}
            {titleCode !== undefined && (
              <>
                {' '}
                <Text variant="codeMedium" color="onHeader">
                  {titleCode}
                </Text>
              </>
            )}
          </Text>
          {subtitle !== undefined && (
            <Text
              variant="detail"
              color="onHeaderSecondary"
              numberOfLines={maxSubtitleLines}
              maxFontSizeMultiplier={1.4}
            >
              {code !== undefined && (
                <Text variant="codeSmall" color="onHeaderAccent">
                  {code}
                </Text>
              )}
              {code === undefined ? subtitle : ` · ${subtitle}`}
            </Text>
          )}
        </Column>
        {accessory}
      </Row>
      {children}
    </HeaderSurface>
  );
}
