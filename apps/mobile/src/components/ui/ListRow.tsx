/** A row inside a card: an icon tile, a title with a detail line, and something opposite. */
import type { ReactNode } from 'react';
import { MIN_TARGET_SIZE } from '../../theme/metrics';
import type { Tone } from '../../theme/palette';
import { Icon, IconTile, type IconName } from './Icon';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  titleVariant?: 'rowTitle' | 'code';
  detail?: string | null;
  accessory?: ReactNode;
  /** Makes the whole row a button with a chevron. */
  onPress?: () => void;
}

export function ListRow({
  icon,
  tone,
  title,
  titleVariant = 'rowTitle',
  detail,
  accessory,
  onPress,
}: ListRowProps) {
  const content = (
    <Row gap="md" style={{ minHeight: MIN_TARGET_SIZE }}>
      <IconTile name={icon} tone={tone} />
      <Column grow>
        <Text variant={titleVariant}>{title}</Text>
        {detail ? (
          <Text variant="detail" color="secondary">
            {detail}
          </Text>
        ) : null}
      </Column>
      {accessory}
      {onPress && <Icon name="chevron-right" color="secondary" />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}
