import type { Report } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useBlockAfterReport } from '../../hooks/moderation/useReport';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { SubmitButton } from '../ui/SubmitButton';
import { SheetError } from './SheetError';

type Props = Readonly<{
  outcome: 'sent' | 'duplicate';
  status: Report['status'];
  ownerId: string;
  onClose: () => void;
}>;

export function ReportOutcome({ outcome, status, ownerId, onClose }: Props) {
  const { t } = useTranslation();
  const { name, canBlock, isBlocking, error, blockOwner } = useBlockAfterReport(ownerId, onClose);
  return (
    <>
      <Notice
        variant="success"
        icon="checkmark-circle"
        title={t(`moderation.report.outcomes.${outcome}`)}
        message={t(`moderation.report.statuses.${status}.message`)}
      />
      {canBlock && (
        <>
          <AppText color="textMuted">{t('moderation.report.blockOffer')}</AppText>
          <SheetError error={error} />
          <SubmitButton
            variant="outlined"
            icon="ban-outline"
            label={t('moderation.block.namedAction', { name })}
            isLoading={isBlocking}
            onPress={blockOwner}
          />
        </>
      )}
      <Button label={t('common.done')} onPress={onClose} />
    </>
  );
}
