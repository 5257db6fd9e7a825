import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  EmptyState,
  ListSkeleton,
  NoResultsState,
  Notice,
  RowGroup,
  Screen,
  Section,
} from '../../components';
import { QueryView } from '../../components/data';
import { useHasRole, useMode, useSearchText } from '../../hooks';
import { useAppNavigation, useCanOpen } from '../../navigation';
import {
  useSearchOwnRecordsQuery,
  useSearchWorkshopQuery,
  type SearchResults,
} from '../../services/api/generated';
import {
  getMatchId,
  LIST_SCREENS,
  listMatches,
  MAX_GROUP_SIZE,
  SEARCH_GROUPS,
  type SearchGroup,
  type SearchMatch,
} from './matches';
import { MatchRow } from './MatchRow';
import { useOpenMatch } from './useOpenMatch';
import { useRecentMatches } from './useRecentMatches';

function useAudience(): 'customer' | 'store' | 'office' | 'technician' {
  const mode = useMode();
  const hasRole = useHasRole();
  if (mode === 'customer') return 'customer';
  if (mode === 'storekeeper') return 'store';
  return hasRole('reception', 'accountant') ? 'office' : 'technician';
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const canOpen = useCanOpen();
  const audience = useAudience();
  const { field, q } = useSearchText();
  const recent = useRecentMatches();
  const openMatch = useOpenMatch();

  const isCustomer = audience === 'customer';
  const workshopQuery = useSearchWorkshopQuery(q && !isCustomer ? { q } : skipToken);
  const ownQuery = useSearchOwnRecordsQuery(q && isCustomer ? { q } : skipToken);
  const query = isCustomer ? ownQuery : workshopQuery;
  // The previous results stay on screen while the next ones load.
  const currentData = query.isFetching ? query.data : query.currentData;

  function renderMatches(matches: SearchMatch[]): ReactElement {
    return (
      <RowGroup>
        {matches.map(match => (
          <MatchRow
            key={getMatchId(match)}
            match={match}
            isRecent={!q}
            onPress={() => {
              recent.addMatch(match);
              openMatch(match);
            }}
          />
        ))}
      </RowGroup>
    );
  }

  function getSeeAllHandler(results: SearchResults, group: SearchGroup): (() => void) | undefined {
    const listScreen = LIST_SCREENS[group];
    const isFull = results[group].length === MAX_GROUP_SIZE;
    if (!isFull || isCustomer || !canOpen(listScreen)) return undefined;
    return () => navigation.navigate(listScreen, { searchText: q });
  }

  function renderResults(results: SearchResults): ReactElement {
    const groups = SEARCH_GROUPS.filter(group => results[group].length > 0);
    if (groups.length === 0 && !results.is_partial) return <NoResultsState query={q ?? ''} />;
    return (
      <>
        {results.is_partial && <Notice tone="blue" message={t('search.typeMore')} />}
        {groups.map(group => (
          <Section
            key={group}
            title={t(
              isCustomer && group === 'work_orders'
                ? 'portal.orders.title'
                : `search.groups.${group}`,
            )}
            onSeeAll={getSeeAllHandler(results, group)}
          >
            {renderMatches(listMatches(results, group))}
          </Section>
        ))}
      </>
    );
  }

  function renderRecentMatches(): ReactElement {
    if (recent.matches.length === 0) {
      return (
        <EmptyState
          icon="search-outline"
          title={t('search.emptyTitle')}
          message={t(`search.hints.${audience}`)}
        />
      );
    }
    const clearAction = {
      label: t('common.actions.clear'),
      accessibilityLabel: t('search.clearRecent'),
      onPress: recent.clearMatches,
    };
    return (
      <Section title={t('search.recent')} action={clearAction}>
        {renderMatches(recent.matches)}
      </Section>
    );
  }

  return (
    <Screen
      title={t('search.title')}
      search={{ ...field, placeholder: t(`search.placeholders.${audience}`), autoFocus: true }}
    >
      {q ? (
        <QueryView query={{ ...query, currentData }} skeleton={<ListSkeleton variant="rows" />}>
          {renderResults}
        </QueryView>
      ) : (
        renderRecentMatches()
      )}
    </Screen>
  );
}
