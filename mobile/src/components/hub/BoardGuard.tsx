import type { Board } from '@cortile/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBoard } from '../../hooks/hub/useBoards';
import { useHubUniversityId } from '../../hooks/hub/useHub';
import { useRouteId } from '../../hooks/useRouteId';
import { RecordFallback } from '../ui/RecordFallback';
import { LockedHub } from './LockedHub';

/** Renders `children` once the route's board is loaded and is in the user's hub. */
export function BoardGuard({ children }: Readonly<{ children: (board: Board) => ReactNode }>) {
  const { t } = useTranslation();
  const isLocked = useHubUniversityId() === null;
  const query = useBoard(useRouteId());
  if (isLocked) return <LockedHub />;
  if (query.data) return children(query.data);
  return <RecordFallback query={query} title={t('hub.board')} goneTitle={t('hub.boardGone')} />;
}
