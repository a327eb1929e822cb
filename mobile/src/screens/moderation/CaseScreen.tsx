import type { ModerationCase } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { CaseActions } from '../../components/moderation/CaseActions';
import { CaseEvent } from '../../components/moderation/CaseEvent';
import { CaseReports } from '../../components/moderation/CaseReports';
import { CaseTags } from '../../components/moderation/CaseTags';
import { SnapshotCard } from '../../components/moderation/SnapshotCard';
import { UserCard } from '../../components/profile/UserCard';
import { AppText } from '../../components/ui/AppText';
import { Notice } from '../../components/ui/Notice';
import { RecordFallback } from '../../components/ui/RecordFallback';
import { Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { SectionCard } from '../../components/ui/SectionCard';
import { useUserId } from '../../hooks/auth/useUserId';
import { useCase } from '../../hooks/moderation/useCases';
import { useRouteId } from '../../hooks/useRouteId';

function CaseDetail({ moderationCase }: Readonly<{ moderationCase: ModerationCase }>) {
  const { t } = useTranslation();
  const { targetOwnerId, appeals, snapshots, decisions } = moderationCase;
  const isOwnCase = targetOwnerId === useUserId();
  const footer = isOwnCase ? (
    <Notice variant="neutral" icon="information-circle" title={t('moderation.case.ownContent')} />
  ) : (
    <CaseActions moderationCase={moderationCase} />
  );
  return (
    <Screen
      isScrollable
      header={<ScreenHeader title={t('moderation.case.title')} />}
      footer={footer}
    >
      <CaseTags moderationCase={moderationCase} />
      <UserCard userId={targetOwnerId} />
      {appeals.map(({ subject, status, text }) => (
        <SectionCard
          key={subject}
          icon="chatbox-ellipses-outline"
          title={t(`moderation.case.appeals.${subject}`)}
        >
          {text !== '' && <AppText selectable>{text}</AppText>}
          <AppText variant="caption" color="textMuted">
            {t(`moderation.appeal.statuses.${status}.title`)}
          </AppText>
        </SectionCard>
      ))}
      {snapshots.map((snapshot) => (
        <SnapshotCard key={snapshot.id} moderationCase={moderationCase} snapshot={snapshot} />
      ))}
      {snapshots.length === 0 && (
        <Notice variant="neutral" icon="document-text" title={t('moderation.case.noSnapshot')} />
      )}
      {!isOwnCase && <CaseReports moderationCase={moderationCase} />}
      {decisions.length > 0 && (
        <SectionCard icon="shield-outline" title={t('moderation.case.decisions')}>
          {decisions.map(({ action, moderatorId, decidedAt }, index) => (
            <CaseEvent
              key={index}
              title={t(`moderation.actions.${action}.done`)}
              userId={moderatorId}
              time={decidedAt}
            />
          ))}
        </SectionCard>
      )}
    </Screen>
  );
}

export function CaseScreen() {
  const { t } = useTranslation();
  const query = useCase(useRouteId());
  if (!query.data) {
    return (
      <RecordFallback
        query={query}
        title={t('moderation.case.title')}
        goneTitle={t('moderation.case.gone')}
      />
    );
  }
  return <CaseDetail moderationCase={query.data} />;
}
