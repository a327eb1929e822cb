import { getBoardKey, getDefaultBoard, splitSearchWords, type Board } from '@cortile/domain';

function listWordPrefixes(text: string): string[] {
  const prefixes = splitSearchWords(text).flatMap((word) =>
    Array.from(word).map((_letter, index, letters) => letters.slice(0, index + 1).join('')),
  );
  return [...new Set(prefixes)];
}

/** A board as it is stored. General has the empty `sortKey`, which lists it first. */
export function toBoardFields({ id, ...board }: Board) {
  const isGeneral = id === getDefaultBoard(board.universityId, 'general').id;
  return {
    ...board,
    sortKey: isGeneral ? '' : getBoardKey(board.name),
    searchTokens: listWordPrefixes(isGeneral ? 'Generale' : board.name),
  };
}
