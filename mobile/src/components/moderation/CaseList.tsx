import type { ModerationCase } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useCases, type CaseFilter } from '../../hooks/moderation/useCases';
import { PagedList } from '../ui/PagedList';
import { CaseRow } from './CaseRow';

const renderCaseRow = (moderationCase: ModerationCase) => (
  <CaseRow moderationCase={moderationCase} />
);

export function CaseList({ filter }: Readonly<{ filter: CaseFilter }>) {
  const { t } = useTranslation();
  const cases = useCases(filter);
  return (
    <PagedList
      list={cases}
      renderRow={renderCaseRow}
      rowHeight={124}
      emptyState={{
        icon: 'shield-checkmark-outline',
        title: t(`moderation.queue.filters.${filter}.emptyTitle`),
        message: t(`moderation.queue.filters.${filter}.emptyMessage`),
      }}
    />
  );
}
