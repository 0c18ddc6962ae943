import type { LocalFile } from '../services/Files';
import type { Schemas } from '../types/api';
import { api } from './api';

// An image takes about 200 KB of memory.
const IMAGE_RETENTION_SECONDS = 60;

function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export const mediaApi = api.injectEndpoints({
  endpoints: build => ({
    /** Goes through the API client, because an Image cannot renew an expired access token. */
    getImage: build.query<string, string>({
      query: url => ({ url, responseType: 'blob' }),
      transformResponse: readDataUri,
      keepUnusedDataFor: IMAGE_RETENTION_SECONDS,
    }),
    uploadImage: build.mutation<
      Schemas['UploadDto'],
      { file: LocalFile; purpose: 'post' | 'avatar' }
    >({
      query: ({ file, purpose }) => ({
        url: '/media',
        method: 'POST',
        params: { purpose },
        upload: { fieldName: 'file', file },
      }),
    }),
  }),
});

/** An upload never changes, so a loaded image needs no refetch. */
export const IMAGE_QUERY_OPTIONS = {
  refetchOnFocus: false,
  refetchOnMountOrArgChange: false,
};

export const { useGetImageQuery, useUploadImageMutation } = mediaApi;
