import { useState } from 'react';
import { useMode, useStoredDraft } from '../../hooks';
import { getMatchId, type SearchMatch } from './matches';

const MAX_RECENT_COUNT = 8;

interface RecentMatches {
  matches: SearchMatch[];
  addMatch(match: SearchMatch): void;
  clearMatches(): void;
}

/** The results that were opened last, kept per workshop and role until sign-out. */
export function useRecentMatches(): RecentMatches {
  const storage = useStoredDraft<SearchMatch[]>(`recentMatches/${useMode()}`);
  const [matches, setMatches] = useState(() => storage.readDraft() ?? []);

  function saveMatches(newMatches: SearchMatch[]): void {
    storage.saveDraft(newMatches);
    setMatches(newMatches);
  }

  return {
    matches,
    addMatch: match => {
      const otherMatches = matches.filter(other => getMatchId(other) !== getMatchId(match));
      saveMatches([match, ...otherMatches].slice(0, MAX_RECENT_COUNT));
    },
    clearMatches: () => saveMatches([]),
  };
}
