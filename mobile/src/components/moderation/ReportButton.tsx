import type { ReportTarget } from '@cortile/domain';
import { useUserId } from '../../hooks/auth/useUserId';
import { useReportAction } from '../../hooks/moderation/useSafetyActions';
import { IconButton } from '../ui/IconButton';

export function ReportButton({ target }: Readonly<{ target: ReportTarget }>) {
  const action = useReportAction(target);
  return target.targetOwnerId !== useUserId() && <IconButton {...action} />;
}
