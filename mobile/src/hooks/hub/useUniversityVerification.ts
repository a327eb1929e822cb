import { createUniversityEmailSchema, type University } from '@cortile/domain';
import { requestUniversityCode, verifyUniversityEmail } from '../../services/hub/hubWrites';
import { useEmailCodeFlow } from '../auth/useEmailCodeFlow';

/** Success needs no handler: the listener on the user's document delivers `verified`. */
export function useUniversityVerification({ emailDomains }: University) {
  return useEmailCodeFlow({
    emailSchema: createUniversityEmailSchema(emailDomains),
    requestCode: requestUniversityCode,
    verifyCode: verifyUniversityEmail,
  });
}
