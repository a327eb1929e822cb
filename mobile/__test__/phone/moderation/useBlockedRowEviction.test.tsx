import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { persistQueryClientSubscribe } from '@tanstack/react-query-persist-client';
import { renderHook } from '@testing-library/react-native';
import { useBlockedRowEviction } from '../../../src/hooks/moderation/useBlockedRowEviction';
import { useCurrentUser } from '../../../src/hooks/profile/useCurrentUser';

jest.mock('../../../src/hooks/profile/useCurrentUser', () => ({ useCurrentUser: jest.fn() }));

const NO_BLOCKS = { blockedIds: [], blockedByIds: [] };

const buildRows = (field, userIds) => userIds.map((id) => ({ id: `row-${id}`, [field]: id }));

function buildLists(userIds) {
  return {
    flashes: buildRows('authorId', userIds),
    itemOffers: buildRows('buyerId', userIds),
    notifications: buildRows('actorId', userIds),
    items: { pages: [{ rows: buildRows('ownerId', userIds) }], pageParams: [null] },
    // A chat stays readable, and the queue ignores blocks.
    messages: buildRows('senderId', ['bruno']),
    cases: buildRows('targetOwnerId', ['bruno']),
  };
}

test.each(Object.keys(NO_BLOCKS))(
  'a user in %s leaves the stored cache until unblocked',
  (field) => {
    const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
    let storedData;
    function persistClient({ clientState }) {
      storedData = Object.fromEntries(
        clientState.queries.map(({ queryKey, state }) => [queryKey[0], state.data]),
      );
    }
    persistQueryClientSubscribe({ queryClient, persister: { persistClient } });
    const data = { ...buildLists(['bruno', 'carla']), offer: { id: 'bruno', buyerId: 'bruno' } };
    for (const [key, value] of Object.entries(data)) queryClient.setQueryData([key], value);
    useCurrentUser.mockReturnValue(NO_BLOCKS);
    const { rerender } = renderHook(useBlockedRowEviction, {
      wrapper: (props) => <QueryClientProvider client={queryClient} {...props} />,
    });

    useCurrentUser.mockReturnValue({ ...NO_BLOCKS, [field]: ['bruno'] });
    rerender();
    expect(storedData).toEqual({ ...buildLists(['carla']), offer: null });

    const flashes = buildRows('authorId', ['dario', 'bruno']);
    queryClient.setQueryData(['flashes'], flashes);
    expect(storedData.flashes).toEqual(buildRows('authorId', ['dario']));

    useCurrentUser.mockReturnValue(NO_BLOCKS);
    rerender();
    expect(storedData.flashes).toEqual(flashes);
    expect(queryClient.getQueryState(['items']).isInvalidated).toBe(true);
  },
);
