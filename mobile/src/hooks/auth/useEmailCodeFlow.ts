import { CODE_RESEND_INTERVAL_MS, codeSchema } from '@cortile/domain/auth';
import { SECOND_MS } from '@cortile/domain/common';
import { useState } from 'react';
import * as v from 'valibot';
import { getErrorMessage, getIssueMessage } from '../../utils/messages';
import { toAppError } from '../../utils/toAppError';
import { useCountdown } from './useCountdown';

type EmailCodeOptions = {
  emailSchema: v.GenericSchema<string, string>;
  requestCode: (email: string) => Promise<unknown>;
  verifyCode: (email: string, code: string) => Promise<unknown>;
};

/** The two steps of proving an address: ask for a code, then enter it. */
export function useEmailCodeFlow({ emailSchema, requestCode, verifyCode }: EmailCodeOptions) {
  const [sentToEmail, setSentToEmail] = useState<string | null>(null);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isPending, setIsPending] = useState(false);
  const { remainingSeconds, startCountdown } = useCountdown();

  async function submitInput(
    schema: v.GenericSchema<string, string>,
    text: string,
    sendValue: (value: string) => Promise<unknown>,
  ) {
    if (isPending) return;
    const result = v.safeParse(schema, text);
    setErrorMessage(getIssueMessage(result.issues?.[0].message));
    if (!result.success) return;
    setIsPending(true);
    await sendValue(result.output).catch((error: unknown) =>
      setErrorMessage(getErrorMessage(error)),
    );
    setIsPending(false);
  }

  async function sendCode(email: string) {
    try {
      await requestCode(email);
      startCountdown(CODE_RESEND_INTERVAL_MS);
    } catch (error) {
      // The code that was sent less than a minute ago is still valid, so the flow continues.
      const { reason, retryAfterSeconds = 0 } = toAppError(error).details;
      if (reason !== 'resend_interval') throw error;
      startCountdown(retryAfterSeconds * SECOND_MS);
    }
    setSentToEmail(email);
  }

  return {
    sentToEmail,
    errorMessage,
    isPending,
    resendSeconds: remainingSeconds,
    submitEmail: (text: string) => submitInput(emailSchema, text, sendCode),
    submitCode: (text: string) =>
      submitInput(codeSchema, text, (code) => verifyCode(sentToEmail ?? '', code)),
    changeEmail: () => {
      setSentToEmail(null);
      setErrorMessage(undefined);
    },
  };
}

export type EmailCodeFlow = ReturnType<typeof useEmailCodeFlow>;
