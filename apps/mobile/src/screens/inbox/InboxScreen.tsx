/** The inbox: stations' answers and flight events, newest first. */
import type { InboxMessage } from '@planeside/domain/notification';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { AsOfNotice, MissingData } from '../../components/FetchStatus';
import { Screen } from '../../components/Screen';
import { Button } from '../../components/ui/Button';
import { CardList } from '../../components/ui/CardList';
import { TabHeader } from '../../components/ui/Header';
import { ScrollBody } from '../../components/ui/ScrollBody';
import { StateMessage } from '../../components/ui/StateMessage';
import { useAction } from '../../hooks/useAction';
import { useInbox } from '../../hooks/useInbox';
import { useNow } from '../../hooks/useNow';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';
import { INBOX_KEY } from '../../services/inbox';
import { MessageCard } from './MessageCard';

const getMessageKey = (message: InboxMessage) => message.id;

export function InboxScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const runAction = useAction();
  const now = useNow();
  const inbox = useInbox();
  useRefetchOnFocus(INBOX_KEY);
  const { items = [], unreadCount = 0 } = inbox.data ?? {};

  const markAllButton = unreadCount > 0 && (
    <Button
      variant="header"
      icon="done-all"
      label={t('inbox.markAllRead')}
      onPress={() => runAction('mark all read', inbox.markAllRead)}
    />
  );
  const emptyMessage = (
    <StateMessage
      drawing="inbox"
      title={t('inbox.emptyTitle')}
      text={t('inbox.emptyText')}
      action={{
        label: t('prearrival.goToTrips'),
        onPress: () => navigation.navigate('Home', { screen: 'Trips' }),
      }}
    />
  );

  return (
    <Screen header={<TabHeader title={t('common.tabs.Inbox')} accessory={markAllButton} />}>
      <AsOfNotice state={inbox} isStrip />
      {items.length === 0 ? (
        <ScrollBody onRefresh={inbox.refetch}>
          {inbox.data ? emptyMessage : <MissingData state={inbox} hasTile />}
        </ScrollBody>
      ) : (
        <CardList
          sections={[
            {
              title: unreadCount > 0 ? t('inbox.unreadCount', { count: unreadCount }) : t('inbox.allRead'),
              items,
            },
          ]}
          getKey={getMessageKey}
          renderItem={(message) => <MessageCard message={message} now={now} />}
          onRefresh={inbox.refetch}
          onEndReached={() => runAction('load older messages', inbox.loadOlderMessages)}
        />
      )}
    </Screen>
  );
}
