import type { Tokens } from '../services/TokenStore';
import { api } from './api';
import { type AppThunk, userDataCleared } from './rootReducer';
import { sessionExpired, sessionStarted } from './sessionSlice';
import { deleteUnusedChunks } from './vaultCopyThunks';

const LOGOUT_TIMEOUT_MS = 3000;

function clearUserData(): AppThunk {
  return async (dispatch, _getState, { services }) => {
    dispatch(userDataCleared());
    dispatch(api.util.resetApiState());
    await Promise.all([
      dispatch(deleteUnusedChunks()),
      services.imageStore.clear(),
    ]);
  };
}

function startSession(profileId: string): AppThunk {
  return async (dispatch, getState) => {
    if (getState().session.profileId !== profileId) {
      await dispatch(clearUserData());
    }
    dispatch(sessionStarted(profileId));
  };
}

export function restoreSession(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    const tokens = await apiClient.tokenManager.loadTokens();
    if (tokens) {
      await dispatch(startSession(tokens.profileId));
    } else {
      dispatch(sessionExpired());
    }
  };
}

export function signIn(tokens: Tokens): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.tokenManager.saveTokens(tokens);
    await dispatch(startSession(tokens.profileId));
  };
}

/** Removes the tokens and all of the user's data from this device. */
function clearSession(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.tokenManager.clearTokens();
    await dispatch(clearUserData());
  };
}

export function signOut(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    // Offline, the server's session cannot be revoked. It expires unused once its tokens are deleted.
    await Promise.race([
      apiClient
        .sendRequest({ url: '/auth/logout', method: 'POST' })
        .catch(() => undefined),
      new Promise<void>(resolve => setTimeout(resolve, LOGOUT_TIMEOUT_MS)),
    ]);
    await dispatch(clearSession());
  };
}

export function deleteAccount(): AppThunk {
  return async (dispatch, _getState, { apiClient }) => {
    await apiClient.sendRequest({ url: '/me', method: 'DELETE' });
    await dispatch(clearSession());
  };
}
