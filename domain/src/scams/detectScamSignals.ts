import type { Concept } from './lexicon';
import { createMentionFinder, type MentionFinder } from './mentions';
import { RULES, type Rule } from './rules';
import { SCAM_SIGNALS, type ScamSignal } from './signals';

function matchesRule(rule: Rule, findMentions: MentionFinder): boolean {
  const { trigger, inSentence, inText = [], twoOf, unless = [] } = rule;
  const isMentioned = (concept: Concept) => findMentions([concept]).length > 0;
  const triggerSentences = new Set(
    findMentions(trigger)
      .filter((mention) => !mention.isInquiry)
      .map((mention) => mention.sentenceIndex),
  );
  return (
    triggerSentences.size > 0 &&
    (!inSentence ||
      findMentions(inSentence).some((mention) => triggerSentences.has(mention.sentenceIndex))) &&
    inText.every((concepts) => concepts.some(isMentioned)) &&
    (!twoOf || twoOf.filter(isMentioned).length >= 2) &&
    !unless.some(isMentioned)
  );
}

/**
 * Returns the scam scripts that an Italian or English `text` follows, in the order of
 * `SCAM_SIGNALS`. Runs in time linear in the length of `text`.
 */
export function detectScamSignals(text: string): ScamSignal[] {
  const findMentions = createMentionFinder(text);
  const signals = SCAM_SIGNALS.filter((signal) =>
    RULES[signal].some((rule) => matchesRule(rule, findMentions)),
  );
  if (signals.length === 0) return signals;

  // A warning quotes the script that it warns of, but scammers also cite fraud as their pretext.
  const isWarning =
    findMentions(['scamWarning', 'reportedRequest']).length > 0 &&
    findMentions(['fraudPretext']).length === 0;
  return isWarning ? [] : signals;
}
