import { CODE_LIFETIME_MS, SIGN_UP_RETENTION_DAYS } from '@cortile/domain/auth';
import { DAY_MS, MINUTE_MS } from '@cortile/domain/common';
import { OFFER_LIFETIME_MS } from '@cortile/domain/market';
import { UNUSED_UPLOAD_LIFETIME_MS } from '@cortile/domain/media';
import { NOTIFICATION_RETENTION_DAYS } from '@cortile/domain/notifications';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import type {
  LegalDocumentName,
  LegalSection,
  LegalSectionName,
} from '../../constants/account/legalDocuments';
import { getDependencies } from '../../services/dependencies';
import { showToast } from '../../utils/toast';

/** The texts quote the constants that the server applies, so the two cannot diverge. */
const RETENTION_PERIODS = {
  codeMinutes: CODE_LIFETIME_MS / MINUTE_MS,
  notificationDays: NOTIFICATION_RETENTION_DAYS,
  offerDays: OFFER_LIFETIME_MS / DAY_MS,
  signUpDays: SIGN_UP_RETENTION_DAYS,
  uploadDays: UNUSED_UPLOAD_LIFETIME_MS / DAY_MS,
};

export function useLegalDocument(name: LegalDocumentName) {
  const { t } = useTranslation();
  const { operator } = getDependencies();
  const { summary, sections } = t(`account.legal.${name}`, {
    returnObjects: true,
    operatorName: operator.name,
    operatorEmail: operator.email,
    ...RETENTION_PERIODS,
  });
  return {
    summary,
    sections: Object.entries(sections) as [LegalSectionName, LegalSection][],
    contactOperator: () =>
      Linking.openURL(`mailto:${operator.email}`).catch(() =>
        showToast(t('account.noMailApp', { email: operator.email }), 'error'),
      ),
  };
}
