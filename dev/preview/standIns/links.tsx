/** Stand-ins for the dialer, the mail app and the share sheet. Each shows exactly what it was handed. */
import { Card, Divider, FactRow } from '@planeside/mobile/src/components/ui/Card';
import { IconTile } from '@planeside/mobile/src/components/ui/Icon';
import { Column } from '@planeside/mobile/src/components/ui/Stack';
import { Text } from '@planeside/mobile/src/components/ui/Text';
import { getDeviceSetting } from './storage';
import { setSystemSheet } from './systemSheet';

function Dialer({ url }: { url: URL }) {
  return (
    <Column gap="sm" align="center">
      <IconTile name="call" tone="good" size={72} isRound />
      <Text variant="screenTitle">{url.pathname}</Text>
      <Text color="secondary">On a phone, the dialer opens with this link:</Text>
      <Text variant="codeLight" color="secondary">
        {url.href}
      </Text>
    </Column>
  );
}

function MailComposer({ url }: { url: URL }) {
  // Not URLSearchParams, which would read "+" as a space and so hide a wrongly encoded link.
  const readField = (name: string) =>
    decodeURIComponent(new RegExp(`[?&]${name}=([^&]*)`).exec(url.search)?.[1] ?? '');
  return (
    <Card>
      <FactRow label="To" value={decodeURIComponent(url.pathname)} />
      <Divider />
      <FactRow label="Subject" value={readField('subject')} />
      <Divider />
      <Text selectable>{readField('body')}</Text>
    </Card>
  );
}

/** With `device.links` set to `unavailable`, behaves like a tablet without a dialer or a mail app. */
export function openUrl(link: string): Promise<boolean> {
  if (getDeviceSetting('links') === 'unavailable')
    return Promise.reject(new Error('no app handles this URL'));
  const url = new URL(link);
  if (url.protocol === 'tel:') setSystemSheet({ title: 'Phone', content: <Dialer url={url} /> });
  else if (url.protocol === 'mailto:')
    setSystemSheet({ title: 'New message', content: <MailComposer url={url} /> });
  else window.open(url, '_blank', 'noopener');
  return Promise.resolve(true);
}

export function shareText(text: string): Promise<void> {
  const content = (
    <Card>
      <Text selectable>{text}</Text>
    </Card>
  );
  setSystemSheet({ title: 'Share', content });
  return Promise.resolve();
}
