import { FlashList } from '@shopify/flash-list';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { TEAM_ROLES } from '../../domain/permissions';
import type { TeamMember } from '../../domain/team';
import { LIST_PROPS, Screen } from '../components/layout/Screen';
import { SiteHeader } from '../components/layout/SiteHeader';
import { StaleDataNotice } from '../components/sync/CacheStatus';
import { MissingDataState } from '../components/sync/MissingDataState';
import { ContinuousScanButton } from '../components/team/ContinuousScanButton';
import { TeamFilterBar } from '../components/team/TeamFilterBar';
import { TeamRow } from '../components/team/TeamRow';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Column } from '../components/ui/Stack';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useRefresh } from '../hooks/useRefresh';
import { useSiteSelection } from '../hooks/useSiteSelection';
import { useTeamFilters, type TeamFilters } from '../hooks/useTeamFilters';
import { SearchXIcon, UsersIcon } from '../theme/icons';

function EmptyTeam({ filters: { hasHiddenMatches, query } }: { filters: TeamFilters }) {
  const { t } = useTranslation();
  const unfilteredCause = query === '' ? 'noMembers' : 'noMatch';
  const cause = hasHiddenMatches ? 'filtered' : unfilteredCause;
  return (
    <EmptyState
      icon={cause === 'noMembers' ? UsersIcon : SearchXIcon}
      title={t(`team.empty.${cause}.title`)}
      message={t(`team.empty.${cause}.message`)}
    />
  );
}

export function TeamScreen() {
  const { t } = useTranslation();
  const refresh = useRefresh();
  // On a small phone, search results need the room that the title and the footer take.
  const isCompact = useIsKeyboardVisible();
  const selection = useSiteSelection(TEAM_ROLES);
  const filters = useTeamFilters(selection);
  const site = selection.loadedSite;
  const renderMember = useCallback(
    ({ item }: { item: TeamMember }) =>
      site ? <TeamRow assignment={item.assignment} site={site} /> : null,
    [site],
  );

  return (
    <Screen
      scrollable={false}
      footer={site && !isCompact && <ContinuousScanButton siteId={site.id} shift={filters.shift} />}
    >
      <FlashList
        {...LIST_PROPS}
        {...refresh}
        data={site ? filters.visibleMembers : []}
        keyExtractor={({ assignment }) => assignment.id}
        renderItem={renderMember}
        ListHeaderComponent={
          <Column gap="sm">
            {!isCompact && <SiteHeader title={t('team.title')} selection={selection} />}
            {site && <StaleDataNotice site={site} />}
            {site && <TeamFilterBar shifts={selection.shifts} filters={filters} />}
          </Column>
        }
        ListFooterComponent={
          filters.hasHiddenMatches ? (
            <Button variant="text" label={t('team.clearFilters')} onPress={filters.clearFilters} />
          ) : null
        }
        ListEmptyComponent={site ? <EmptyTeam filters={filters} /> : <MissingDataState />}
      />
    </Screen>
  );
}
