import { getToday } from '../domain/calendar';
import type { LocalFile } from '../services/Files';
import type { Schemas } from '../types/api';
import type {
  ImportChanges,
  ImportPreview,
  ImportResult,
  ImportRowStatus,
} from '../types/imports';
import { api } from './api';
import { type Cursor, CURSOR_PAGING } from './cursorPaging';
import type { AppThunk } from './rootReducer';
import { copyInvalidated } from './vaultCopySlice';

const importsApi = api.injectEndpoints({
  endpoints: build => ({
    createImport: build.mutation<ImportPreview, LocalFile>({
      query: file => ({
        url: '/imports',
        method: 'POST',
        upload: { fieldName: 'file', file },
      }),
    }),
    updateImport: build.mutation<ImportPreview, ImportChanges & { id: string }>(
      {
        query: ({ id, ...data }) => ({
          url: `/imports/${id}`,
          method: 'PATCH',
          data,
        }),
        invalidatesTags: ['ImportRows'],
      },
    ),
    confirmImport: build.mutation<
      ImportResult,
      Schemas['ConfirmImportDto'] & { id: string }
    >({
      query: ({ id, ...data }) => ({
        url: `/imports/${id}/confirm`,
        method: 'POST',
        data,
      }),
      // The response lists no items, so the offline copy needs a download.
      async onQueryStarted(_answers, { dispatch, queryFulfilled }) {
        // An import whose response was lost may have committed too.
        await queryFulfilled.catch(() => undefined);
        dispatch(copyInvalidated());
      },
      invalidatesTags: ['Vault'],
    }),
    listImportRows: build.infiniteQuery<
      Schemas['ImportRowPageDto'],
      { id: string; status: ImportRowStatus },
      Cursor
    >({
      query: ({ queryArg: { id, status }, pageParam }) => ({
        url: `/imports/${id}/rows`,
        params: { status, cursor: pageParam },
      }),
      infiniteQueryOptions: CURSOR_PAGING,
      keepUnusedDataFor: 0,
      providesTags: ['ImportRows'],
    }),
  }),
});

export const {
  useCreateImportMutation,
  useUpdateImportMutation,
  useConfirmImportMutation,
  useListImportRowsInfiniteQuery,
} = importsApi;

/** A thunk, not an endpoint, so that megabytes of CSV never enter the store. */
export function shareVaultExport(): AppThunk {
  return async (_dispatch, _getState, { apiClient, services }) => {
    const csv = await apiClient.sendRequest<string>({ url: '/vault/export' });
    // HTTP clients drop the byte order mark, which Excel needs in order to read UTF-8.
    const file = await services.files.writeText(
      `foilworth-vault-${getToday()}.csv`,
      'text/csv',
      csv.replace(/^\ufeff?/, '\ufeff'),
    );
    await services.sharing.shareFile(file);
  };
}
