import { listReasonCounts, REPORT_REASONS } from '@cortile/domain';
import type { EvidenceText, ModerationCase } from '@cortile/domain';
import { i18n } from '../../locales/i18n';
import { getPreviewText } from '../chat/messageText';

/** Empty for content that is only an attachment. */
export function getEvidenceText(evidence: EvidenceText): string {
  if (evidence.presetId) return getPreviewText({ ...evidence, type: 'preset' });
  return evidence.decision ? getPreviewText({ ...evidence, type: 'response' }) : evidence.text;
}

export function getReasonOptions() {
  return REPORT_REASONS.map((value) => ({ value, label: i18n.t(`moderation.reasons.${value}`) }));
}

/** For example "3 reports · Scam (2), Spam (1)". */
export function formatReportSummary(moderationCase: ModerationCase): string {
  const reasonCounts = listReasonCounts(moderationCase);
  const totalCount = reasonCounts.reduce((sum, { count }) => sum + count, 0);
  const reasons = reasonCounts.map(({ reason, count }) => {
    const label = i18n.t(`moderation.reasons.${reason}`);
    return reasonCounts.length > 1 ? `${label}\u00a0(${count})` : label;
  });
  return `${i18n.t('moderation.queue.reportCount', { count: totalCount })} · ${reasons.join(', ')}`;
}
