import * as lexicon from '../../src/scams/lexicon';
import { getPhrases } from '../../src/scams/phrases';
import { tokenizeText } from '../../src/scams/tokenize';

const concepts = Object.keys(lexicon);
const phrases = concepts.flatMap(getPhrases);

test('every phrase starts with a required slot', () => {
  expect(phrases.filter(([slot]) => slot.isOptional || slot.isForbidden)).toEqual([]);
});

test('every literal term is a word that the tokenizer can output', () => {
  const unreachableTerms = phrases
    .flat()
    .flatMap((slot) => slot.terms)
    .filter((term) => !/^(?:\.{3}|#0?|<\w+>|_[a-z_]+|[a-z_]{1,12}\*)$/.test(term))
    .filter((term) => tokenizeText(term)[0]?.word !== term);

  expect(unreachableTerms).toEqual([]);
});

// A cycle would remove the bound on a phrase's length, on which linear time depends.
test('concept references exist and form no cycle', () => {
  function checkReferences(concept, ancestors) {
    expect(concepts).toContain(concept);
    expect(ancestors).not.toContain(concept);
    const terms = getPhrases(concept)
      .flat()
      .flatMap((slot) => slot.terms);
    for (const reference of new Set(terms.filter((term) => term.startsWith('<')))) {
      checkReferences(reference.slice(1, -1), [...ancestors, concept]);
    }
  }

  for (const concept of concepts) checkReferences(concept, []);
});
