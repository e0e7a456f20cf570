/** One inbox message. A tap marks it read and opens its trip. */
import type { InboxMessage } from '@planeside/domain/notification';
import { formatTimestamp } from '@planeside/domain/time';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { IconTile } from '../../components/ui/Icon';
import { Column } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { Touchable } from '../../components/ui/Touchable';
import { useAccount } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { createStyleHook } from '../../hooks/useTheme';
import { SPACE } from '../../theme/metrics';

export function MessageCard({ message, now }: { message: InboxMessage; now: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { outbox } = useAccount();
  const runAction = useAction();
  const { id, title, body, read, receivedAt, preArrivalId } = message;

  const markRead = () => runAction('mark read', () => outbox.markMessagesRead([id]));

  function openMessage(): void {
    if (!read) markRead();
    if (preArrivalId) navigation.navigate('Trip', { tripId: preArrivalId });
  }

  return (
    <Card style={[styles.card, !read && styles.unreadCard]}>
      <Touchable
        accessibilityHint={read ? undefined : t('inbox.unread')}
        onPress={openMessage}
        style={styles.content}
      >
        <IconTile
          name={read ? 'notifications-none' : 'notifications-active'}
          tone={read ? 'neutral' : 'info'}
          size={36}
          isRound
        />
        <Column grow gap="xs">
          <Text variant={read ? 'lead' : 'rowTitle'}>{title}</Text>
          <Text variant="detail" color="secondary" numberOfLines={4}>
            {body}
          </Text>
          <Text variant="caption" color="secondary">
            {t('inbox.received', { time: formatTimestamp(receivedAt, now) })}
          </Text>
        </Column>
      </Touchable>
      {!read && (
        <IconButton variant="plain" icon="done" label={t('inbox.markRead', { title })} onPress={markRead} />
      )}
    </Card>
  );
}

const useStyles = createStyleHook((palette) => ({
  card: { flexDirection: 'row', gap: 0 },
  unreadCard: { paddingRight: 0, borderColor: palette.info },
  content: { flex: 1, flexDirection: 'row', gap: SPACE.md },
}));
