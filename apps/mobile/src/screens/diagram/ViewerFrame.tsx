/** What surrounds the diagram: header, warning, and a panel that is below it in portrait and beside it in landscape. */
import { joinParts } from '@planeside/domain/requestText';
import type { StationDetail } from '@planeside/domain/station';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { EditionWarning } from '../../components/diagram/DiagramStatus';
import { IconButton } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import type { StationDiagram } from '../../hooks/useDiagram';
import { createStyleHook } from '../../hooks/useTheme';
import { FORM_MAX_WIDTH, SPACE } from '../../theme/metrics';
import { KeyFrequencies } from './KeyFrequencies';
import { useIsLandscape } from './useIsLandscape';

interface ViewerFrameProps {
  station: StationDetail;
  /** Omitted when no diagram is shown. */
  diagram?: StationDiagram;
  onShare?: () => void;
  toolbar?: ReactNode;
  children: ReactNode;
}

export function ViewerFrame({ station, diagram, onShare, toolbar, children }: ViewerFrameProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isLandscape = useIsLandscape();
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };

  return (
    <View style={[styles.screen, isLandscape && styles.landscapeScreen, safeArea]}>
      <Column grow>
        <Row gap="md" style={styles.header}>
          <IconButton
            variant="header"
            icon="close"
            label={t('common.close')}
            onPress={() => navigation.goBack()}
          />
          <Column grow>
            <Text role="heading" variant="header" color="onHeader" maxFontSizeMultiplier={1.3}>
              {t('diagram.name', { icao: station.icao })}
            </Text>
            <Text variant="detail" color="onHeaderSecondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
              {joinParts(t('diagram.notForNavigation'), diagram?.edition.credit)}
            </Text>
          </Column>
          {onShare && (
            <IconButton variant="header" icon="ios-share" label={t('diagram.share')} onPress={onShare} />
          )}
        </Row>
        {diagram && <EditionWarning diagram={diagram} style={styles.warning} />}
        {children}
      </Column>
      <View
        style={[
          styles.panel,
          isLandscape ? styles.sidePanel : styles.bottomPanel,
          { paddingBottom: Math.max(insets.bottom, SPACE.md) },
        ]}
      >
        <KeyFrequencies station={station} />
        {toolbar}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  screen: { flex: 1, backgroundColor: palette.page },
  landscapeScreen: { flexDirection: 'row' },
  header: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
  warning: { paddingHorizontal: SPACE.lg },
  panel: { gap: 10, paddingTop: SPACE.md },
  bottomPanel: { alignSelf: 'center', width: '100%', maxWidth: FORM_MAX_WIDTH, paddingHorizontal: SPACE.lg },
  sidePanel: { flexDirection: 'row', paddingHorizontal: SPACE.md },
}));
