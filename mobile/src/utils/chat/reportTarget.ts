import { buildReportTarget, type ReportTarget } from '@cortile/domain';
import type { ThreadMessage } from '../../types/chat';

export function toReportTarget({ id, senderId, conversationId }: ThreadMessage): ReportTarget {
  return buildReportTarget('message', id, senderId, conversationId);
}
