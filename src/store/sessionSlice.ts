import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface SessionState {
  isSignedIn: boolean;
  /** The owner of the stored data. It outlives an expired session, so unsent work is not lost. */
  profileId: string | null;
}

const initialState: SessionState = { isSignedIn: false, profileId: null };

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    sessionStarted: (_state, action: PayloadAction<string>) => ({
      isSignedIn: true,
      profileId: action.payload,
    }),
    sessionExpired: state => ({ ...state, isSignedIn: false }),
  },
  selectors: { selectIsSignedIn: state => state.isSignedIn },
});

export const { sessionStarted, sessionExpired } = sessionSlice.actions;
export const { selectIsSignedIn } = sessionSlice.selectors;
