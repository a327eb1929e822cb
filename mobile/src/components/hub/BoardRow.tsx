import { getBoardName, type Board } from '@cortile/domain';
import { router } from 'expo-router';
import { useLocale } from '../../hooks/usePreferences';
import { Card } from '../ui/Card';
import { ListRow } from '../ui/ListRow';

function BoardRow({ board }: Readonly<{ board: Board }>) {
  const locale = useLocale();
  return (
    <Card>
      <ListRow
        role="link"
        icon="book-outline"
        label={getBoardName(board, locale)}
        onPress={() => router.push(`/boards/${board.id}`)}
      />
    </Card>
  );
}

export function renderBoardRow(board: Board) {
  return <BoardRow board={board} />;
}
