import { APPEAL_TEXT_LENGTH } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useAppealForm } from '../../hooks/moderation/useAppeal';
import { FormTextField } from '../ui/FormFields';
import { SectionCard } from '../ui/SectionCard';
import { SubmitButton } from '../ui/SubmitButton';

export function AppealForm({ caseId }: Readonly<{ caseId: string }>) {
  const { t } = useTranslation();
  const { form, isSending, sendAppeal } = useAppealForm(caseId);
  return (
    <SectionCard icon="chatbox-ellipses-outline" title={t('moderation.appeal.title')}>
      <FormTextField
        form={form}
        name="text"
        label={t('moderation.appeal.text')}
        hint={t('moderation.appeal.hint')}
        lengthLimit={APPEAL_TEXT_LENGTH.max}
        multiline
      />
      <SubmitButton
        label={t('moderation.appeal.send')}
        isLoading={isSending}
        onPress={sendAppeal}
      />
    </SectionCard>
  );
}
