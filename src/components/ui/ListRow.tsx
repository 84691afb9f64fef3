import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ChevronRightIcon, type IconComponent } from '../../theme/icons';
import { spacing, type Tone } from '../../theme/tokens';
import { Icon } from './Icon';
import { IconTile } from './IconTile';
import { Column, Row } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

type Props = {
  icon: IconComponent;
  tone?: Tone;
  /** A small line above the title. */
  overline?: string;
  title: string;
  /** Shown beside the title, or below it when there is no room. */
  accessory?: ReactNode;
  onPress?: () => void;
  children?: ReactNode;
};

export function ListRow({ icon, tone, overline, title, accessory, onPress, children }: Props) {
  const content = (
    <Row gap="gap" style={[styles.row, children !== undefined && styles.alignTop]}>
      <IconTile icon={icon} tone={tone} />
      <Column fill gap="xs">
        <Row wrap spaceBetween gap="xs">
          <Column style={styles.titles}>
            {Boolean(overline) && (
              <Text variant="caption" color="neutral">
                {overline}
              </Text>
            )}
            <Text variant="bodyStrong">{title}</Text>
          </Column>
          {accessory}
        </Row>
        {children}
      </Column>
      {onPress && <Icon source={ChevronRightIcon} />}
    </Row>
  );
  return onPress ? <Touchable onPress={onPress}>{content}</Touchable> : content;
}

const styles = StyleSheet.create({
  row: { paddingVertical: spacing.gap },
  alignTop: { alignItems: 'flex-start' },
  titles: { flexShrink: 1 },
});
