import { act, renderHook } from '@testing-library/react-native';
import { useBatchedHistory } from '../../../src/hooks/chat/useBatchedHistory';

function renderHistory() {
  const fetchNextPage = jest.fn();
  const buildList = (firstId, lastId, state = {}) => ({
    data: Array.from({ length: lastId - firstId + 1 }, (_, index) => ({
      id: `${firstId + index}`,
    })),
    hasNextPage: true,
    isFetchingNextPage: false,
    fetchNextPage,
    ...state,
  });
  const { result, rerender } = renderHook(useBatchedHistory, { initialProps: buildList(70, 99) });
  return {
    result,
    fetchNextPage,
    setList: (...args) => rerender(buildList(...args)),
    reachStart: () => act(() => result.current.fetchNextPage()),
    getIdRange: () => [result.current.data[0].id, result.current.data.at(-1).id],
  };
}

test('older rows show eight at a time, and are fetched one page ahead', () => {
  const { result, fetchNextPage, setList, reachStart, getIdRange } = renderHistory();
  reachStart();
  expect(fetchNextPage).toHaveBeenCalledTimes(1);
  setList(50, 99);
  expect(getIdRange()).toEqual(['62', '99']);

  reachStart();
  expect(getIdRange()).toEqual(['54', '99']);
  expect(fetchNextPage).toHaveBeenCalledTimes(2);
  setList(30, 100, { hasNextPage: false });
  expect(getIdRange()).toEqual(['54', '100']);

  reachStart();
  expect(fetchNextPage).toHaveBeenCalledTimes(2);
  reachStart();
  expect(result.current.hasNextPage).toBe(true);
  reachStart();
  expect(getIdRange()).toEqual(['30', '100']);
  expect(result.current.hasNextPage).toBe(false);
});

test('a history that restarts after a gap shows in full', () => {
  const { setList, reachStart, getIdRange } = renderHistory();
  reachStart();
  setList(200, 229);
  expect(getIdRange()).toEqual(['200', '229']);
});
