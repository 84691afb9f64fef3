import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, StyleSheet } from 'react-native';
import { ArrowLeftIcon } from '../../theme/icons';
import { spacing } from '../../theme/tokens';
import { Divider } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { ScreenFrame } from './ScreenFrame';

type Props = {
  /** Shows a header with a back button. The first screen of a stack draws its own title instead. */
  title?: string;
  onBack?: () => void;
  /** The main action, kept within reach of a thumb. */
  footer?: ReactNode;
  /** Pass false when `children` is a list that scrolls by itself. */
  scrollable?: boolean;
  refresh?: { refreshing: boolean; onRefresh: () => void };
  children: ReactNode;
};

export function Screen({ title, onBack, footer, scrollable = true, refresh, children }: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      {title !== undefined && (
        <Row gap="xs" style={styles.header}>
          <IconButton
            icon={ArrowLeftIcon}
            label={t('common.back')}
            onPress={onBack ?? navigation.goBack}
          />
          <Text variant="heading" headingLevel={1} numberOfLines={3} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        </Row>
      )}
      {scrollable ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          refreshControl={refresh && <RefreshControl {...refresh} />}
          contentContainerStyle={[styles.content, title !== undefined && styles.belowHeader]}
        >
          {children}
        </ScrollView>
      ) : (
        <Column fill>{children}</Column>
      )}
      {Boolean(footer) && (
        <>
          <Divider />
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        </>
      )}
    </ScreenFrame>
  );
}

/** Props for a FlashList that fills a screen. */
export const LIST_PROPS = {
  tabIndex: 0,
  // The default on phones; a browser's is twice that.
  drawDistance: 250,
  contentContainerStyle: { padding: spacing.md },
  keyboardShouldPersistTaps: 'handled',
  // Anchoring the visible rows would scroll the header away whenever a filter widens.
  maintainVisibleContentPosition: { disabled: true },
} as const;

const styles = StyleSheet.create({
  header: { paddingVertical: spacing.sm, paddingLeft: spacing.xs, paddingRight: spacing.md },
  content: { padding: spacing.md, flexGrow: 1, gap: spacing.md },
  belowHeader: { paddingTop: spacing.xs },
  footer: { paddingHorizontal: spacing.md, paddingVertical: spacing.gap },
});
