import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { XIcon } from '../../theme/icons';
import { createThemedStyles } from '../../theme/styles';
import { radius, size, spacing } from '../../theme/tokens';
import { StatusBanners } from '../sync/StatusBanners';
import { IconButton } from '../ui/IconButton';
import { Row } from '../ui/Stack';
import { Text } from '../ui/Text';

type Props = { title: string; message?: string; onClose: () => void; children: ReactNode };

/** A bottom sheet, open while it is mounted. */
export function Dialog({ title, message, onClose, children }: Props) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, { paddingTop: insets.top }]}>
        <StatusBanners onNavigate={onClose} />
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={styles.backdrop} />
        <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
          <Row spaceBetween style={styles.header}>
            <Text variant="heading" headingLevel={2}>
              {title}
            </Text>
            <IconButton icon={XIcon} label={t('common.close')} onPress={onClose} />
          </Row>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {message !== undefined && <Text color="neutral">{message}</Text>}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  backdrop: { flex: 1, minHeight: spacing.lg },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.maxColumn,
    alignSelf: 'center',
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.card,
  },
  header: { paddingTop: spacing.sm, paddingLeft: spacing.md, paddingRight: spacing.xs },
  content: { gap: spacing.gap, padding: spacing.md, paddingTop: spacing.xs },
}));
