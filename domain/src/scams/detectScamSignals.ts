import { SCORE_THRESHOLD, SHARED_WEIGHTS, SIGNAL_EVIDENCE, type Evidence } from './evidence';
import { createMentionFinder, type Mention, type MentionFinder } from './mentions';
import type { Concept } from './phrases';
import { SCAM_SIGNALS, type ScamSignal } from './signals';
import { tokenizeText } from './tokenize';

/** Discounts what the text only asks about. */
const INQUIRY_FACTOR = 0.5;
/** Discounts sentences without the subject, so that length alone does not raise a signal. */
const OFF_SUBJECT_FACTOR = 0.5;

function scoreEvidence(evidence: Evidence, findMentions: MentionFinder): number {
  const { subject, qualifier = subject, weights } = evidence;
  const subjectSentences = new Set(
    subject.flatMap(findMentions).map((mention) => mention.sentenceIndex),
  );
  if (subjectSentences.size === 0 || qualifier.flatMap(findMentions).length === 0) return 0;

  const getFactor = ({ isInquiry, sentenceIndex }: Mention) =>
    (isInquiry ? INQUIRY_FACTOR : 1) *
    (subjectSentences.has(sentenceIndex) ? 1 : OFF_SUBJECT_FACTOR);

  let score = 0;
  for (const [concept, weight] of Object.entries({ ...SHARED_WEIGHTS, ...weights })) {
    const factors = new Set(findMentions(concept as Concept).map(getFactor));
    if (factors.size > 0) score += weight > 0 ? weight * Math.max(...factors) : weight;
  }
  return score;
}

/**
 * Returns the scam scripts that an Italian or English `text` follows, in the order of
 * `SCAM_SIGNALS`. Runs in time linear in the length of `text`.
 */
export function detectScamSignals(text: string): ScamSignal[] {
  const findMentions = createMentionFinder(tokenizeText(text));
  const signals = SCAM_SIGNALS.filter(
    (signal) => scoreEvidence(SIGNAL_EVIDENCE[signal], findMentions) >= SCORE_THRESHOLD,
  );
  return signals.filter(
    (signal) => !SIGNAL_EVIDENCE[signal].supersededBy?.some((other) => signals.includes(other)),
  );
}
