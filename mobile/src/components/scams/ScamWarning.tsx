import { detectScamSignals, type ReportTarget } from '@cortile/domain';
import { useDeferredValue, useMemo } from 'react';
import { ScamNotice } from './ScamNotice';

type Props = Readonly<{ text: string; target: ReportTarget }>;

/** Names the scam that `text` resembles, if any. For readers only: it would coach an author. */
export function ScamWarning({ text, target }: Props) {
  // Keeps the detector off the first render.
  const deferredText = useDeferredValue(text, '');
  const [signal] = useMemo(
    () => (deferredText ? detectScamSignals(deferredText) : []),
    [deferredText],
  );
  // A recycled row must not show the warning of its previous text.
  if (!signal || deferredText !== text) return null;
  return <ScamNotice signal={signal} target={target} />;
}
