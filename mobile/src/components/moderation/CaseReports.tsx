import type { ModerationCase } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useCaseReports } from '../../hooks/moderation/useCases';
import { Button } from '../ui/Button';
import { QueryFallback } from '../ui/QueryFallback';
import { SectionCard } from '../ui/SectionCard';
import { CaseEvent } from './CaseEvent';

export function CaseReports({ moderationCase }: Readonly<{ moderationCase: ModerationCase }>) {
  const { t } = useTranslation();
  const reports = useCaseReports(moderationCase);
  // A report is deleted with its reporter's account.
  if (reports.data?.length === 0) return null;
  return (
    <SectionCard icon="flag-outline" title={t('moderation.case.reports')}>
      {!reports.data && <QueryFallback query={reports} skeletonHeights={[40]} />}
      {reports.data?.map(({ id, reason, note, reporterId, createdAt }) => (
        <CaseEvent
          key={id}
          title={t(`moderation.reasons.${reason}`)}
          text={note}
          userId={reporterId}
          time={createdAt}
        />
      ))}
      {reports.hasNextPage && (
        <Button variant="text" label={t('common.loadMore')} onPress={reports.fetchNextPage} />
      )}
    </SectionCard>
  );
}
