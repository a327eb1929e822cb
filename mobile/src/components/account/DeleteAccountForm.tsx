import { useTranslation } from 'react-i18next';
import { useAccountDeletion } from '../../hooks/account/useAccountDeletion';
import { useOwnAccount } from '../../hooks/profile/useCurrentUser';
import { getErrorMessage } from '../../utils/messages';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Flex';
import { FormTextField } from '../ui/FormFields';
import { Icon } from '../ui/Icon';
import { Notice } from '../ui/Notice';
import { SubmitButton } from '../ui/SubmitButton';

const CONSEQUENCES = [
  { name: 'content', icon: 'trash-outline' },
  { name: 'messages', icon: 'chatbubbles-outline' },
] as const;
const SUSPENDED_CONSEQUENCES = [...CONSEQUENCES, { name: 'ban', icon: 'ban-outline' }] as const;

export function DeleteAccountForm() {
  const { t } = useTranslation();
  const { data: user } = useOwnAccount();
  const { form, handleSubmit, isPending, error } = useAccountDeletion();
  const consequences = user?.status === 'suspended' ? SUSPENDED_CONSEQUENCES : CONSEQUENCES;
  return (
    <>
      <AppText variant="bodyBold">{t('account.deletion.warning', { email: user?.email })}</AppText>
      {consequences.map(({ name, icon }) => (
        <Row key={name} gap={12} align="flex-start">
          <Icon name={icon} color="accentText" />
          <AppText grow>{t(`account.deletion.consequences.${name}`)}</AppText>
        </Row>
      ))}
      <FormTextField
        form={form}
        name="confirmation"
        label={t('account.deletion.label')}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onSubmitEditing={handleSubmit}
      />
      {error && <Notice icon="alert-circle" title={getErrorMessage(error)} />}
      <SubmitButton
        label={t('account.deletion.submit')}
        disabled={!form.formState.isValid}
        isLoading={isPending}
        onPress={handleSubmit}
      />
    </>
  );
}
