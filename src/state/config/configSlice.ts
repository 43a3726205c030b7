import { createSlice } from '@reduxjs/toolkit';

/** Set once, when the store is created. */
const configSlice = createSlice({
    name: 'config',
    initialState: { apiUrl: '' },
    reducers: {},
    selectors: {
        selectApiUrl: (state) => state.apiUrl,
    },
});

export const configReducer = configSlice.reducer;
export const { selectApiUrl } = configSlice.selectors;
