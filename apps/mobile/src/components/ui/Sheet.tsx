/** The bottom sheet and the confirmation dialog. Each is open for as long as it is mounted. */
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useReducedMotionSetting } from '../../hooks/useReducedMotionSetting';
import { createStyleHook } from '../../hooks/useTheme';
import { RADIUS, SPACE } from '../../theme/metrics';
import { Button, IconButton } from './Button';
import { Column, Row } from './Stack';
import { Text } from './Text';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** A sheet is always centered on a tablet. */
  isCentered?: boolean;
}

export function Sheet({ title, onClose, children, isCentered }: SheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isFloating = useLayoutSize().isWide || isCentered;
  const animationType = useReducedMotionSetting() ? 'none' : 'fade';
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      animationType={animationType}
      onRequestClose={onClose}
    >
      <Pressable
        aria-hidden
        tabIndex={-1}
        onPress={onClose}
        style={[StyleSheet.absoluteFill, styles.backdrop]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.frame,
          { marginTop: insets.top + SPACE.xl },
          isFloating && [styles.floatingFrame, { marginBottom: insets.bottom + SPACE.xl }],
        ]}
      >
        <View onAccessibilityEscape={onClose} style={[styles.panel, isFloating && styles.floatingPanel]}>
          <Row style={styles.titleRow}>
            <Text role="heading" variant="header" grow style={styles.title}>
              {title}
            </Text>
            <IconButton
              variant="plain"
              icon="close"
              color="secondary"
              label={t('common.close')}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.body, !isFloating && { paddingBottom: insets.bottom + SPACE.lg }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isBusy?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
  children?: ReactNode;
}

export function ConfirmDialog(props: ConfirmDialogProps) {
  const { t } = useTranslation();
  return (
    <Sheet isCentered title={props.title} onClose={props.onCancel}>
      <Text color="secondary">{props.text}</Text>
      {props.children}
      <Column gap="sm">
        <Button
          variant={props.isDestructive ? 'danger' : 'primary'}
          label={props.confirmLabel}
          isBusy={props.isBusy}
          onPress={props.onConfirm}
        />
        <Button variant="tint" label={props.cancelLabel ?? t('common.cancel')} onPress={props.onCancel} />
      </Column>
    </Sheet>
  );
}

const useStyles = createStyleHook((palette) => ({
  backdrop: { backgroundColor: palette.scrim },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  floatingFrame: { justifyContent: 'center', marginHorizontal: SPACE.xl },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: palette.page,
    borderWidth: 1,
    borderColor: palette.cardBorder,
  },
  floatingPanel: { alignSelf: 'center', width: '100%', maxWidth: 460, borderRadius: RADIUS.sheet },
  titleRow: { paddingLeft: SPACE.lg, paddingRight: SPACE.xs, paddingVertical: SPACE.sm },
  title: { paddingVertical: SPACE.sm },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
}));
