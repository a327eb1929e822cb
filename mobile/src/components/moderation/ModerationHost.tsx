import { useBlockedRowEviction } from '../../hooks/moderation/useBlockedRowEviction';
import { useReportStore } from '../../stores/moderation/reportStore';
import { ReportSheet } from './ReportSheet';

/** Mounted above the screens, because a report or a block can unmount the row that started it. */
export function ModerationHost() {
  const target = useReportStore((state) => state.target);
  useBlockedRowEviction();
  return target && <ReportSheet target={target} />;
}
