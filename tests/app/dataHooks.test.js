import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager, QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, waitFor } from '@testing-library/react-native';

import { createEmulatorFirebase } from '../../dev/emulatorFirebase.js';
import { createFakeFileService } from '../../dev/fakeFileService.js';
import { evictRevokedQueries } from '../../hooks/evictRevokedQueries.js';
import { queryKeys } from '../../hooks/queryKeys.js';
import { useListedRecord } from '../../hooks/useListedRecord.js';
import { useLiveQuery } from '../../hooks/useLiveQuery.js';
import { useShareFile } from '../../hooks/useShareFile.js';
import { useWriteMutation } from '../../hooks/useWriteMutation.js';
import { SkippedItemsError } from '../../lib/api/errors.js';
import { createAuthPersistence } from '../../lib/services/authPersistence.js';
import { cachePersister } from '../../lib/services/cachePersister.js';
import { createQueryClient } from '../../providers/QueryProvider.js';
import { ServicesProvider } from '../../providers/ServicesProvider.js';

const services = {
  firebase: createEmulatorFirebase({ profile: 'test', persistence: createAuthPersistence() }),
  fileService: createFakeFileService(),
};

function renderDataHook(useHook, queryClient = createQueryClient()) {
  const wrapper = ({ children }) => (
    <ServicesProvider services={services}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </ServicesProvider>
  );
  return renderHook(useHook, { wrapper });
}

afterEach(() => onlineManager.setOnline(true));

describe('useWriteMutation', () => {
  const INPUT = { text: 'Hallo' };

  /** Submits `inputs` one after another, and returns how many distinct request ids reached `write`. */
  async function countRequestIds(write, inputs) {
    const { result } = renderDataHook(() => useWriteMutation({ write }));
    for (const input of inputs) {
      await new Promise((onSettled) => result.current.mutate(input, { onSettled }));
    }
    return new Set(write.mock.calls.map(([, { requestId }]) => requestId)).size;
  }

  test('a retry after a failure repeats the requestId', async () => {
    expect(await countRequestIds(jest.fn().mockRejectedValue(new Error('Reply lost')), [INPUT, INPUT])).toBe(1);
  });

  test('edited input after a failure gets a new requestId', async () => {
    const write = jest.fn().mockRejectedValue(new Error('Reply lost'));

    expect(await countRequestIds(write, [INPUT, { text: 'Dag' }])).toBe(2);
  });

  test('input that the server skipped gets a new requestId', async () => {
    const write = jest.fn().mockRejectedValue(new SkippedItemsError('SHIFT_NOT_OPEN', 'Every item skipped'));

    expect(await countRequestIds(write, [INPUT, INPUT])).toBe(2);
  });

  test('the same input after a success gets a new requestId', async () => {
    expect(await countRequestIds(jest.fn().mockResolvedValue(null), [INPUT, INPUT])).toBe(2);
  });

  test('a second tap while the request is in flight sends nothing', async () => {
    const write = jest.fn().mockResolvedValue(null);
    const { result } = renderDataHook(() => useWriteMutation({ write }));

    result.current.mutate(INPUT);
    result.current.mutate(INPUT);

    await waitFor(() => expect(result.current.isSuccess).toBe(true));
    expect(write).toHaveBeenCalledTimes(1);
  });

  test('offline, a write fails at once instead of being queued', async () => {
    onlineManager.setOnline(false);

    expect(await countRequestIds(jest.fn(), [INPUT])).toBe(0);
  });
});

describe('useLiveQuery', () => {
  function renderFailedListener(code) {
    const subscribe = jest
      .fn((firebase, observer) => observer.next('snapshot'))
      .mockImplementationOnce((firebase, observer) => observer.error({ code }));
    return renderDataHook(() => useLiveQuery({ queryKey: ['records'], subscribe })).result;
  }

  test('a failed listener resubscribes by itself', async () => {
    const result = renderFailedListener('resource-exhausted');

    await waitFor(() => expect(result.current).toMatchObject({ data: 'snapshot', error: null }));
  });

  test('a denied listener resubscribes on reconnecting', async () => {
    onlineManager.setOnline(false);
    const result = renderFailedListener('permission-denied');

    act(() => onlineManager.setOnline(true));

    await waitFor(() => expect(result.current).toMatchObject({ data: 'snapshot', error: null }));
  });
});

describe('useListedRecord', () => {
  const LIST_KEYS = [['records']];

  test.each([
    { detailUpdatedAt: 1, expectedSource: 'list' },
    { detailUpdatedAt: 3, expectedSource: 'detail' },
  ])('shows the copy from the $expectedSource when that is newer', ({ detailUpdatedAt, expectedSource }) => {
    const queryClient = createQueryClient();
    queryClient.setQueryData(['records'], [{ id: 'a', source: 'list' }], { updatedAt: 2 });
    const query = { data: { id: 'a', source: 'detail' }, dataUpdatedAt: detailUpdatedAt };

    const { result } = renderDataHook(() => useListedRecord(query, LIST_KEYS, 'a'), queryClient);

    expect(result.current.data.source).toBe(expectedSource);
  });
});

describe('work that is in flight when access ends', () => {
  test('a file that arrives after its screen has closed is not written', async () => {
    const queryClient = createQueryClient();
    const fetchFile = jest.fn().mockResolvedValue({ name: 'factuur.pdf' });
    const { result, unmount } = renderDataHook(() => useShareFile(fetchFile), queryClient);

    result.current.mutate();
    const [mutation] = queryClient.getMutationCache().getAll();
    unmount();

    await waitFor(() => expect(mutation.state.status).toBe('success'));
    expect(services.fileService.sharedFiles).toEqual([]);
  });

  test('a reply that arrives after a membership has ended is not cached', async () => {
    const queryClient = createQueryClient();
    const queryKey = queryKeys.invoice('abc');
    const request = queryClient.prefetchQuery({ queryKey, queryFn: async () => ({ orgId: 'north' }) });

    evictRevokedQueries(queryClient, [{ orgId: 'north', status: 'accepted', role: 'coordinator' }], []);
    await request;

    expect(queryClient.getQueryData(queryKey)).toBeUndefined();
  });

  test('a throttled write does not bring a removed cache back', async () => {
    const persistedClient = { timestamp: 1, buster: '1:user', clientState: { queries: [] } };
    await cachePersister.persistClient(persistedClient);
    const throttledWrite = cachePersister.persistClient(persistedClient);

    await cachePersister.removeClient();
    await throttledWrite;

    expect(await AsyncStorage.getItem('queryCache')).toBeNull();
  });
});
