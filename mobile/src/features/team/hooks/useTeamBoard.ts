import { useIsFocused } from '@react-navigation/native';
import { type Board, type BoardEntry, type BoardQuery, hasRank } from '@workforce/domain';
import { useState } from 'react';
import { type Listed, useListed } from '../../../services/api';
import { teamApi } from '../../../services/api/endpoints/team.api';
import { useAccount } from '../../../services/session';
import { useDebounced, useRefreshOnReturn } from '../../../shared';

const POLL_MS = 30_000;

interface TeamBoard {
  show: BoardQuery['show'];
  setShow(show: BoardQuery['show']): void;
  search: string;
  setSearch(text: string): void;
  list: Listed<BoardEntry>;
  counts: Board['counts'] | undefined;
  isOwner: boolean;
}

export function useTeamBoard(): TeamBoard {
  const [show, setShow] = useState<BoardQuery['show']>('on');
  const [search, setSearch] = useState('');
  const query = teamApi.useDutyBoardInfiniteQuery(
    { show, search: useDebounced(search.trim()) || undefined },
    { pollingInterval: useIsFocused() ? POLL_MS : 0 },
  );
  useRefreshOnReturn(query.refetch);
  return {
    show,
    setShow,
    search,
    setSearch,
    list: useListed(query),
    counts: query.data?.pages[0]?.counts,
    isOwner: hasRank(useAccount().user.role, 'owner'),
  };
}
