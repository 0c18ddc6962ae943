import type { LocalFile } from '../../src/services/Files';
import { type AppStore, createStore } from '../../src/store/createStore';
import { selectDrafts } from '../../src/store/postDraftsSlice';
import { publishDraft, saveDraft } from '../../src/store/postDraftThunks';
import type { VaultItem } from '../../src/types/vault';
import { createMemoryServices } from '../support/memoryServices';
import {
  API_URL,
  createErrorResponse,
  mockServer,
} from '../support/mockServer';

const ITEM = {
  id: 'item-1',
  tier: 'raw_NM',
  entry: { name: 'Emberfox' },
} as VaultItem;
const IMAGE: LocalFile = {
  uri: 'file:///pull.jpg',
  name: 'pull.jpg',
  mimeType: 'image/jpeg',
};
const CREATED = { status: 201 };
const RATE_LIMITED = createErrorResponse(429, 'rate_limited');

jest.useFakeTimers();

const publishFirstDraft = (store: AppStore) =>
  store.dispatch(publishDraft(selectDrafts(store.getState())[0]));

/** Uploads succeed, and POST /posts gets `postResponses` in order. */
async function createStoreWithDraft(postResponses: Array<{ status: number }>) {
  let uploadCount = 0;
  const requests = mockServer(({ url }) =>
    url === '/media'
      ? { ...CREATED, data: { url: `/media/${++uploadCount}` } }
      : postResponses.shift()!,
  );
  const services = createMemoryServices(API_URL);
  services.files = { ...services.files, appendToForm: async () => undefined };
  const store = await createStore(services);
  const draft = await store.dispatch(saveDraft(ITEM, 'Caption', IMAGE));
  const listPostRequests = () =>
    requests
      .filter(({ url }) => url === '/posts')
      .map(({ data, headers }) => [
        JSON.parse(data).imageUrl,
        headers['Idempotency-Key'],
      ]);
  return { store, services, draft, listPostRequests };
}

test('a published draft leaves nothing on the device', async () => {
  const { store, services, draft } = await createStoreWithDraft([CREATED]);

  await publishFirstDraft(store);

  expect(selectDrafts(store.getState())).toEqual([]);
  expect(await services.imageStore.load(draft.id)).toBeNull();
});

test('a retry after a restart repeats the same request', async () => {
  const { store, services, draft, listPostRequests } =
    await createStoreWithDraft([RATE_LIMITED, CREATED]);
  await expect(publishFirstDraft(store)).rejects.toBeDefined();

  await publishFirstDraft(await createStore(services));

  expect(listPostRequests()).toEqual([
    ['/media/1', draft.id],
    ['/media/1', draft.id],
  ]);
});

test('a retry uploads the image again if the server has deleted it', async () => {
  const { store, draft, listPostRequests } = await createStoreWithDraft([
    RATE_LIMITED,
    createErrorResponse(400, 'unknown_upload'),
    CREATED,
  ]);
  await expect(publishFirstDraft(store)).rejects.toBeDefined();

  await publishFirstDraft(store);

  expect(listPostRequests()[2]).toEqual(['/media/2', draft.id]);
});
