import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AddBoardSheet } from '../../components/hub/AddBoardSheet';
import { renderBoardRow } from '../../components/hub/BoardRow';
import { LockedHub } from '../../components/hub/LockedHub';
import { AppText } from '../../components/ui/AppText';
import { BackButton } from '../../components/ui/BackButton';
import { Button } from '../../components/ui/Button';
import { Row } from '../../components/ui/Flex';
import { HeaderBar } from '../../components/ui/HeaderBar';
import { PagedList } from '../../components/ui/PagedList';
import { Screen } from '../../components/ui/Screen';
import { SearchBar } from '../../components/ui/SearchBar';
import { useStudyBoards } from '../../hooks/hub/useBoards';
import { useHubUniversityId } from '../../hooks/hub/useHub';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';

function BoardDirectory({ universityId }: Readonly<{ universityId: string }>) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const [isAdding, setIsAdding] = useState(false);
  const boards = useStudyBoards(universityId, useDebouncedValue(searchText.trim()));
  return (
    <Screen
      header={
        <HeaderBar>
          <Row gap={12}>
            <BackButton />
            <AppText role="heading" variant="heading" grow>
              {t('hub.studyBoards')}
            </AppText>
          </Row>
          <Row>
            <SearchBar
              placeholder={t('hub.searchBoards')}
              value={searchText}
              onChange={setSearchText}
            />
          </Row>
        </HeaderBar>
      }
      footer={<Button icon="add" label={t('hub.newBoard')} onPress={() => setIsAdding(true)} />}
    >
      <PagedList
        list={boards}
        renderRow={renderBoardRow}
        rowHeight={54}
        emptyState={{
          icon: 'book-outline',
          title: t('hub.noBoards'),
          message: t('hub.noBoardsMessage'),
        }}
      />
      {isAdding && (
        <AddBoardSheet initialName={searchText.trim()} onClose={() => setIsAdding(false)} />
      )}
    </Screen>
  );
}

export function BoardsScreen() {
  const universityId = useHubUniversityId();
  return universityId ? <BoardDirectory universityId={universityId} /> : <LockedHub />;
}
