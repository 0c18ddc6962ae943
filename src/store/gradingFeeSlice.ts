import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

interface GradingFeeState {
  feeEur: string | null;
}

const initialState: GradingFeeState = { feeEur: null };

export const gradingFeeSlice = createSlice({
  name: 'gradingFee',
  initialState,
  reducers: {
    gradingFeeChanged: (_state, action: PayloadAction<string | null>) => ({
      feeEur: action.payload,
    }),
  },
  selectors: { selectGradingFee: state => state.feeEur },
});

export const { gradingFeeChanged } = gradingFeeSlice.actions;
export const { selectGradingFee } = gradingFeeSlice.selectors;
