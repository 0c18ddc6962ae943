import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface ShownAlertsState {
  /** The newest alert that this device has shown but not yet reported to the server. */
  unacknowledgedId: number | null;
}

const initialState: ShownAlertsState = { unacknowledgedId: null };

export const shownAlertsSlice = createSlice({
  name: 'shownAlerts',
  initialState,
  reducers: {
    alertShown: (_state, action: PayloadAction<number>) => ({
      unacknowledgedId: action.payload,
    }),
    alertsAcknowledged: () => initialState,
  },
});

export const { alertShown, alertsAcknowledged } = shownAlertsSlice.actions;
