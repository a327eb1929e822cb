import type { ModerationCase } from '@cortile/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CASE_FILTERS, useCases } from '../../hooks/moderation/useCases';
import { ChipGroup } from '../ui/ChipGroup';
import { PagedList } from '../ui/PagedList';
import { CaseRow } from './CaseRow';

const renderCaseRow = (moderationCase: ModerationCase) => (
  <CaseRow moderationCase={moderationCase} />
);

export function CaseList() {
  const { t } = useTranslation();
  const [filter, setFilter] = useState<(typeof CASE_FILTERS)[number]>('open');
  const options = CASE_FILTERS.map((value) => ({
    value,
    label: t(`moderation.queue.filters.${value}.label`),
  }));
  return (
    <PagedList
      list={useCases(filter)}
      renderRow={renderCaseRow}
      rowHeight={124}
      scrollResetKey={filter}
      header={
        <ChipGroup
          label={t('common.filters')}
          options={options}
          value={filter}
          onChange={setFilter}
        />
      }
      emptyState={{
        icon: 'shield-checkmark-outline',
        title: t(`moderation.queue.filters.${filter}.emptyTitle`),
        message: t(`moderation.queue.filters.${filter}.emptyMessage`),
      }}
    />
  );
}
