import {
  buildSearchTokens,
  getBoardKey,
  getBoardSearchText,
  getDefaultBoard,
  type Board,
} from '@cortile/domain';

/** A board as it is stored. General has the empty `sortKey`, which lists it first. */
export function toBoardFields(board: Board) {
  const { id, ...fields } = board;
  const isGeneral = id === getDefaultBoard(board.universityId, 'general').id;
  return {
    ...fields,
    sortKey: isGeneral ? '' : getBoardKey(board.name),
    searchTokens: buildSearchTokens(getBoardSearchText(board)),
  };
}
