/** Shows the current toast above the tab bar or a screen's footer. */
import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyleHook } from '../../hooks/useTheme';
import { dismissToast, useToastMessageStore } from '../../stores/toasts';
import { MIN_TARGET_SIZE, RADIUS, SPACE } from '../../theme/metrics';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const DURATION_MS = 3500;
const DURATION_WITH_ACTION_MS = 7000;
const FOOTER_CLEARANCE = 84;

export function ToastHost() {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const message = useToastMessageStore((state) => state.message);

  useEffect(() => {
    if (!message) return;
    AccessibilityInfo.announceForAccessibility(message.text);
    const timer = setTimeout(dismissToast, message.action ? DURATION_WITH_ACTION_MS : DURATION_MS);
    return () => clearTimeout(timer);
  }, [message]);

  if (!message) return null;
  const { text, action } = message;

  function runToastAction(): void {
    dismissToast();
    action?.onPress();
  }

  return (
    <View style={[styles.frame, { bottom: bottom + FOOTER_CLEARANCE }]}>
      <Row role="status" gap="lg" style={styles.toast}>
        <Text color="onHeader" style={styles.text}>
          {text}
        </Text>
        {action && (
          <Touchable onPress={runToastAction} style={styles.action}>
            <Text variant="bodyStrong" color="onHeader" style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </Row>
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  frame: {
    position: 'absolute',
    left: SPACE.lg,
    right: SPACE.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    maxWidth: '100%',
    paddingHorizontal: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: palette.fieldBorder,
    // Navy in both themes, because a white toast glares in a dark cockpit.
    backgroundColor: palette.brandTile,
    boxShadow: `0 4px 16px ${palette.shadow}`,
    pointerEvents: 'box-none',
  },
  text: { paddingVertical: SPACE.md, pointerEvents: 'none' },
  action: {
    minHeight: MIN_TARGET_SIZE,
    minWidth: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
