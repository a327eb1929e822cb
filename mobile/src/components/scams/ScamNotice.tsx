import type { ReportTarget, ScamSignal } from '@cortile/domain';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/moderation/useSafetyActions';
import { Notice } from '../ui/Notice';

type Props = Readonly<{ signal: ScamSignal; target: ReportTarget }>;

export function ScamNotice({ signal, target }: Props) {
  const { t } = useTranslation();
  const actions = useSafetyActions(target);
  return (
    <Notice
      icon="warning"
      title={t('scams.title')}
      message={t(`scams.signals.${signal}`)}
      actions={actions}
    />
  );
}
