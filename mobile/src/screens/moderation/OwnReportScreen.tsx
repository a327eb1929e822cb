import { useTranslation } from 'react-i18next';
import { CaseEvent } from '../../components/moderation/CaseEvent';
import { Notice } from '../../components/ui/Notice';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionCard } from '../../components/ui/SectionCard';
import { useOwnReport } from '../../hooks/moderation/useReport';
import { useRouteId } from '../../hooks/useRouteId';

export function OwnReportScreen() {
  const { t } = useTranslation();
  const query = useOwnReport(useRouteId());
  const title = t('moderation.report.ownTitle');
  if (!query.data)
    return <RecordFallback query={query} title={title} goneTitle={t('moderation.report.gone')} />;
  const { status, targetType, reason, note, reporterId, createdAt } = query.data;
  return (
    <Screen isScrollable header={<ScreenHeader title={title} />}>
      <Notice
        variant={status === 'actioned' ? 'success' : 'neutral'}
        icon="shield-checkmark"
        title={t(`moderation.report.statuses.${status}.title`)}
        message={t(`moderation.report.statuses.${status}.message`)}
      />
      <SectionCard icon="flag-outline" title={t(`moderation.targetTypes.${targetType}`)}>
        <CaseEvent
          title={t(`moderation.reasons.${reason}`)}
          text={note}
          userId={reporterId}
          time={createdAt}
        />
      </SectionCard>
    </Screen>
  );
}
