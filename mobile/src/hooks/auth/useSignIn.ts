import { emailSchema } from '@cortile/domain/auth';
import { requestSignInCode, signInWithCode } from '../../services/auth/authService';
import { getDependencies } from '../../services/dependencies';
import { useLocale } from '../usePreferences';
import { useEmailCodeFlow } from './useEmailCodeFlow';

export function useSignIn() {
  const locale = useLocale();
  const flow = useEmailCodeFlow({
    emailSchema,
    requestCode: (email) => requestSignInCode(email, locale),
    verifyCode: signInWithCode,
  });
  return { flow, WelcomeAccessory: getDependencies().WelcomeAccessory };
}
