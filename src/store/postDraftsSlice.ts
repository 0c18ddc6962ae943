import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CatalogEntry } from '../types/catalog';

export interface PostDraft {
  /** Also the key of the image in ImageStore, and the post's Idempotency-Key. */
  id: string;
  vaultItemId: string;
  entry: CatalogEntry;
  tier: string;
  caption: string;
  /** Set once the image is uploaded, so that a retry repeats the same request. */
  imageUrl: string | null;
}

interface PostDraftsState {
  drafts: PostDraft[];
}

const initialState: PostDraftsState = { drafts: [] };

export const postDraftsSlice = createSlice({
  name: 'postDrafts',
  initialState,
  reducers: {
    draftAdded: (state, action: PayloadAction<PostDraft>) => {
      state.drafts.push(action.payload);
    },
    draftImageUploaded: (
      state,
      { payload }: PayloadAction<Pick<PostDraft, 'id' | 'imageUrl'>>,
    ) => ({
      drafts: state.drafts.map(draft =>
        draft.id === payload.id ? { ...draft, ...payload } : draft,
      ),
    }),
    draftRemoved: (state, { payload: id }: PayloadAction<string>) => ({
      drafts: state.drafts.filter(draft => draft.id !== id),
    }),
  },
  selectors: {
    selectDrafts: state => state.drafts,
    selectDraftCount: state => state.drafts.length,
  },
});

export const { draftAdded, draftImageUploaded, draftRemoved } =
  postDraftsSlice.actions;
export const { selectDrafts, selectDraftCount } = postDraftsSlice.selectors;
