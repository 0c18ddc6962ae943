import type { ImageStore } from '../../../src/services/ImageStore';
import { readBlob, toLocalFile } from './blobFiles';

const CACHE_NAME = 'foilworth-images';

export const browserImageStore: ImageStore = {
  async save(key, image) {
    const cache = await caches.open(CACHE_NAME);
    await cache.put(`/${key}`, new Response(await readBlob(image)));
  },
  async load(key) {
    const response = await caches.match(`/${key}`, { cacheName: CACHE_NAME });
    return response ? toLocalFile(await response.blob(), `${key}.jpg`) : null;
  },
  async remove(key) {
    const cache = await caches.open(CACHE_NAME);
    await cache.delete(`/${key}`);
  },
  async clear() {
    await caches.delete(CACHE_NAME);
  },
};
