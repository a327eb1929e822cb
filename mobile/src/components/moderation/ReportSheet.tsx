import { CONTEXT_MESSAGE_COUNT, REPORT_NOTE_LENGTH, type ReportTarget } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useReportForm } from '../../hooks/moderation/useReport';
import { getReasonOptions } from '../../utils/moderation/caseText';
import { FormChipField, FormTextField } from '../ui/FormFields';
import { Sheet } from '../ui/Sheet';
import { SubmitButton } from '../ui/SubmitButton';
import { ReportOutcome } from './ReportOutcome';
import { SheetError } from './SheetError';

export function ReportSheet({ target }: Readonly<{ target: ReportTarget }>) {
  const { t } = useTranslation();
  const { form, error, outcome, reportStatus, isSending, sendReport, closeSheet } =
    useReportForm(target);
  return (
    <Sheet title={t(`moderation.report.titles.${target.targetType}`)} onClose={closeSheet}>
      {outcome ? (
        <ReportOutcome
          outcome={outcome}
          status={reportStatus}
          ownerId={target.targetOwnerId}
          onClose={closeSheet}
        />
      ) : (
        <>
          <FormChipField
            form={form}
            name="reason"
            label={t('moderation.report.reason')}
            options={getReasonOptions()}
          />
          <FormTextField
            form={form}
            name="note"
            label={t('moderation.report.note')}
            hint={
              target.targetType === 'message'
                ? t('moderation.report.messageHint', { messageCount: CONTEXT_MESSAGE_COUNT })
                : t('moderation.report.hint')
            }
            lengthLimit={REPORT_NOTE_LENGTH.max}
            multiline
          />
          <SheetError error={error} />
          <SubmitButton
            label={t('moderation.report.send')}
            isLoading={isSending}
            onPress={sendReport}
          />
        </>
      )}
    </Sheet>
  );
}
