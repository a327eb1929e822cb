import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { EmailCodeFlow } from '../../hooks/auth/useEmailCodeFlow';
import { Column } from '../ui/Flex';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';
import { CodeForm } from './CodeForm';

type Props = Readonly<{
  flow: EmailCodeFlow;
  emailLabel: string;
  emailHint: string;
  submitLabel: string;
}>;

export function EmailCodeForm({ flow, emailLabel, emailHint, submitLabel }: Props) {
  const { t } = useTranslation();
  const [email, setEmail] = useState('');
  const handleSubmit = () => void flow.submitEmail(email);

  if (flow.sentToEmail)
    return <CodeForm flow={flow} email={flow.sentToEmail} submitLabel={submitLabel} />;
  return (
    <Column gap={16}>
      <TextField
        label={emailLabel}
        hint={emailHint}
        error={flow.errorMessage}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={handleSubmit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <SubmitButton label={t('auth.sendCode')} isLoading={flow.isPending} onPress={handleSubmit} />
    </Column>
  );
}
