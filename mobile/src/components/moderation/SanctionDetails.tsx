import type { AppealStatus, ReportReason } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { Notice } from '../ui/Notice';
import { AppealForm } from './AppealForm';

type Props = Readonly<{ caseId: string; reason: ReportReason; appealStatus: AppealStatus | null }>;

/** The reason for hiding or a suspension, with the appeal form or the state of the appeal. */
export function SanctionDetails({ caseId, reason, appealStatus }: Props) {
  const { t } = useTranslation();
  return (
    <>
      <Notice
        icon="flag"
        title={t('moderation.reasonTitle', { reason: t(`moderation.reasons.${reason}`) })}
        message={t(`moderation.reasonDescriptions.${reason}`)}
      />
      {appealStatus ? (
        <Notice
          variant="neutral"
          icon="chatbox-ellipses"
          title={t(`moderation.appeal.statuses.${appealStatus}.title`)}
          message={t(`moderation.appeal.statuses.${appealStatus}.message`)}
        />
      ) : (
        <AppealForm caseId={caseId} />
      )}
    </>
  );
}
