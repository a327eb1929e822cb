import { codeSchema } from '@cortile/domain/auth';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import type { EmailCodeFlow } from '../../hooks/auth/useEmailCodeFlow';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { SubmitButton } from '../ui/SubmitButton';
import { TextField } from '../ui/TextField';

type Props = Readonly<{ flow: EmailCodeFlow; email: string; submitLabel: string }>;

export function CodeForm({ flow, email, submitLabel }: Props) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { resendSeconds } = flow;
  const handleSubmit = () => void flow.submitCode(code);

  function handleChange(text: string) {
    setCode(text);
    if (v.is(codeSchema, text)) void flow.submitCode(text);
  }

  function handleResend() {
    setCode('');
    void flow.submitEmail(email);
  }

  return (
    <Column gap={16}>
      <AppText>{t('auth.codeSent', { email })}</AppText>
      <TextField
        label={t('auth.code')}
        error={flow.errorMessage}
        value={code}
        onChangeText={handleChange}
        onSubmitEditing={handleSubmit}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
      />
      <SubmitButton label={submitLabel} isLoading={flow.isPending} onPress={handleSubmit} />
      <Row justify="space-between" wrap>
        <Button variant="text" label={t('auth.changeEmail')} onPress={flow.changeEmail} />
        <Button
          variant="text"
          label={
            resendSeconds > 0 ? t('auth.resendIn', { seconds: resendSeconds }) : t('auth.resend')
          }
          disabled={resendSeconds > 0}
          onPress={handleResend}
        />
      </Row>
    </Column>
  );
}
