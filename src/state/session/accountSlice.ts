import { createSlice, isAnyOf } from '@reduxjs/toolkit';
import { z } from 'zod';

import { ACCOUNT_ROLES } from '../../domain';
import { type Account, api } from '../api';
import { defineStoredDocument } from '../storedDocument';
import { sessionEnded, sessionStarted } from './sessionSlice';

const accountSchema = z.object({
    id: z.string(),
    phone: z.string(),
    role: z.enum(ACCOUNT_ROLES).nullable(),
    adultConfirmed: z.boolean(),
    termsAccepted: z.boolean(),
    isRegistered: z.boolean(),
    isReviewer: z.boolean(),
    pushEnabled: z.boolean(),
});

/** Cached so that a cold start without a connection stays signed in. */
export const accountDocument = defineStoredDocument<Account | null>({
    key: 'account',
    version: 1,
    schema: accountSchema.nullable(),
});

const accountSlice = createSlice({
    name: 'account',
    initialState: null as Account | null,
    reducers: {},
    extraReducers: (builder) =>
        builder
            .addCase(sessionStarted, (_account, action) => action.payload.account)
            .addCase(sessionEnded, () => null)
            .addMatcher(
                isAnyOf(api.endpoints.getAccount.matchFulfilled, api.endpoints.updateAccount.matchFulfilled),
                (account, action) => (account?.id === action.payload.id ? action.payload : account)
            ),
    selectors: {
        /** The signed-in account, or null for a guest and for an account that has not finished the role screen. */
        selectAccount: (account) => (account?.isRegistered ? account : null),
        selectNeedsRegistration: (account) => account?.isRegistered === false,
    },
});

export const accountReducer = accountSlice.reducer;
export const { selectAccount, selectNeedsRegistration } = accountSlice.selectors;
