import { nanoid } from '@reduxjs/toolkit';
import { toApiFailure } from '../services/ApiFailure';
import type { LocalFile } from '../services/Files';
import type { VaultItem } from '../types/vault';
import { api } from './api';
import { mediaApi } from './mediaApi';
import {
  draftAdded,
  draftImageUploaded,
  draftRemoved,
  type PostDraft,
} from './postDraftsSlice';
import type { AppThunk } from './rootReducer';

export function saveDraft(
  { id: vaultItemId, entry, tier }: VaultItem,
  caption: string,
  image: LocalFile,
): AppThunk<PostDraft> {
  return async (dispatch, _getState, { services }) => {
    const draft = {
      id: nanoid(),
      vaultItemId,
      entry,
      tier,
      caption,
      imageUrl: null,
    };
    await services.imageStore.save(draft.id, image);
    dispatch(draftAdded(draft));
    return draft;
  };
}

export function deleteDraft(draftId: string): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(draftRemoved(draftId));
    await services.imageStore.remove(draftId);
  };
}

function uploadDraftImage(draftId: string): AppThunk<string> {
  return async (dispatch, _getState, { services }) => {
    const image = await services.imageStore.load(draftId);
    if (!image) {
      throw new Error(`ImageStore has no image for draft "${draftId}".`);
    }
    const { url } = await dispatch(
      mediaApi.endpoints.uploadImage.initiate(
        { file: image, purpose: 'post' },
        { track: false },
      ),
    ).unwrap();
    dispatch(draftImageUploaded({ id: draftId, imageUrl: url }));
    return url;
  };
}

/** Posts `draft` and deletes it. On a failure the thunk rejects and the draft stays. */
export function publishDraft(draft: PostDraft): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const { id, vaultItemId, caption } = draft;
    const imageUrl = draft.imageUrl ?? (await dispatch(uploadDraftImage(id)));
    try {
      await apiClient.sendRequest({
        url: '/posts',
        method: 'POST',
        data: { vaultItemId, imageUrl, caption },
        idempotencyKey: id,
      });
    } catch (error) {
      // The server deletes an upload that stays unused for a day.
      if (draft.imageUrl && toApiFailure(error).code === 'unknown_upload') {
        return dispatch(publishDraft({ ...draft, imageUrl: null }));
      }
      throw error;
    }
    dispatch(api.util.invalidateTags(['Social']));
    return dispatch(deleteDraft(id));
  };
}
