/** An empty, failed or finished state: a drawing, a title, one sentence and one action. */
import { StyleSheet } from 'react-native';
import { SPACE } from '../../theme/metrics';
import { Drawing, type DrawingName } from '../illustrations/Drawing';
import { Button, type ButtonProps } from './Button';
import { Column } from './Stack';
import { Text } from './Text';

export interface StateMessageProps {
  drawing: DrawingName;
  title: string;
  text: string;
  action?: Pick<ButtonProps, 'label' | 'icon' | 'onPress' | 'variant'>;
  /** Takes only the height it needs, instead of centering in the free space. */
  isCompact?: boolean;
}

export function StateMessage({ drawing, title, text, action, isCompact }: StateMessageProps) {
  return (
    <Column gap="sm" align="center" justify="center" style={!isCompact && styles.centered}>
      <Drawing name={drawing} />
      <Text role="heading" variant="headline" align="center">
        {title}
      </Text>
      <Text variant="lead" color="secondary" align="center" style={styles.text}>
        {text}
      </Text>
      {action && <Button {...action} style={styles.action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, paddingVertical: SPACE.xl },
  text: { maxWidth: 320 },
  action: { marginTop: SPACE.md, minWidth: 180 },
});
