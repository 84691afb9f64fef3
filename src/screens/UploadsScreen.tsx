import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LIST_PROPS, Screen } from '../components/layout/Screen';
import { PendingUploadsNotice } from '../components/sync/PendingUploadsNotice';
import { QuarantineNotice } from '../components/sync/QuarantineNotice';
import { UploadCard } from '../components/sync/UploadCard';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Notice } from '../components/ui/Notice';
import { SectionHeader } from '../components/ui/Section';
import { Column } from '../components/ui/Stack';
import { useAppState, useAppStore } from '../hooks/useAppStore';
import { useNow } from '../hooks/useClock';
import { useCommand } from '../hooks/useCommand';
import { CloudCheckIcon, CloudUploadIcon } from '../theme/icons';
import { spacing } from '../theme/tokens';

export function UploadsScreen() {
  const { t } = useTranslation();
  const now = useNow();
  const upload = useCommand(useAppStore().sendPendingActions);
  const pendingActions = useAppState((state) => state.pendingActions);
  const settledActions = useAppState((state) => state.settledActions);

  const sections = [
    { name: 'rejected', actions: settledActions.filter((action) => action.requiresAttention) },
    { name: 'waiting', actions: pendingActions },
    { name: 'history', actions: settledActions.filter((action) => !action.requiresAttention) },
  ] as const;
  const rows = sections.flatMap(({ name, actions }) =>
    actions.map((action, index) => ({
      action,
      header: index === 0 ? t(`sync.sections.${name}`, { total: actions.length }) : null,
    })),
  );

  return (
    <Screen
      title={t('sync.title')}
      scrollable={false}
      footer={
        pendingActions.length > 0 && (
          <>
            {upload.isSuccess && <Notice tone="error" message={t('sync.uploadFailed')} />}
            <Button
              icon={CloudUploadIcon}
              label={t('sync.sendNow')}
              loading={upload.isPending}
              onPress={upload.run}
            />
          </>
        )
      }
    >
      <FlashList
        {...LIST_PROPS}
        data={rows}
        keyExtractor={({ action }) => action.id}
        renderItem={({ item: { action, header } }) => (
          <Column gap="sm" style={styles.row}>
            {header !== null && <SectionHeader title={header} />}
            <UploadCard action={action} now={now} />
          </Column>
        )}
        ListHeaderComponent={
          <Column gap="sm">
            <QuarantineNotice />
            <PendingUploadsNotice />
          </Column>
        }
        ListEmptyComponent={
          <EmptyState
            icon={CloudCheckIcon}
            tone="success"
            title={t('sync.empty')}
            message={t('sync.emptyHint')}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingTop: spacing.gap } });
