import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

const networkSlice = createSlice({
    name: 'network',
    initialState: { isOnline: true },
    reducers: {
        connectivityChanged: (_state, action: PayloadAction<boolean>) => ({ isOnline: action.payload }),
    },
    selectors: {
        selectIsOnline: (state) => state.isOnline,
    },
});

export const networkReducer = networkSlice.reducer;
export const { connectivityChanged } = networkSlice.actions;
export const { selectIsOnline } = networkSlice.selectors;
