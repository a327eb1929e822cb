import { detectScamSignals, type ReportTarget } from '@cortile/domain';
import { useDeferredValue, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafetyActions } from '../../hooks/moderation/useSafetyActions';
import { Notice } from '../ui/Notice';

type Props = Readonly<{ text: string; target: ReportTarget }>;

/** Names the scam that `text` resembles, if any. For readers only: it would coach an author. */
export function ScamWarning({ text, target }: Props) {
  const { t } = useTranslation();
  const actions = useSafetyActions(target);
  // Keeps the detector off the first render.
  const deferredText = useDeferredValue(text, '');
  const [signal] = useMemo(
    () => (deferredText ? detectScamSignals(deferredText) : []),
    [deferredText],
  );
  // A recycled row must not show the warning of its previous text.
  if (!signal || deferredText !== text) return null;
  return (
    <Notice
      icon="warning"
      title={t('scams.title')}
      message={t(`scams.signals.${signal}`)}
      actions={actions}
    />
  );
}
