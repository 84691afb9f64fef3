import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import type { IconComponent } from '../../theme/icons';
import { useColors } from '../../theme/styles';
import { spacing, type Tone } from '../../theme/tokens';
import { IconTile } from './IconTile';
import { Column } from './Stack';
import { Text } from './Text';

type Props = {
  icon: IconComponent;
  tone?: Tone;
  title: string;
  message: string;
  headingLevel?: 1 | 2;
  children?: ReactNode;
};

export function EmptyState({ icon, tone, title, message, headingLevel = 2, children }: Props) {
  return (
    <Column gap="md" style={styles.container}>
      <IconTile icon={icon} tone={tone} large />
      <Column gap="xs" style={styles.text}>
        <Text variant="heading" headingLevel={headingLevel} centered>
          {title}
        </Text>
        <Text color="neutral" centered>
          {message}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function LoadingState() {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Column gap="md" style={styles.container}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text color="neutral">{t('common.loading')}</Text>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.lg },
  text: { alignSelf: 'stretch' },
});
