import { useCallback, useEffect } from 'react';

import { useAdapters } from '../adapters';
import { api } from '../state/api';
import { useAppDispatch, useAppSelector } from '../state/hooks';
import { selectAccount } from '../state/session/accountSlice';
import { selectIsOnline } from '../state/network/networkSlice';
import type { AppThunk } from '../state/store';

type PushStatus = 'granted' | 'denied' | 'failed' | 'disabled';

function registerDevice(): AppThunk<Promise<PushStatus>> {
    return async (dispatch, getState, { adapters }) => {
        if (!selectAccount(getState())?.pushEnabled) return 'disabled';
        const result = await adapters.notifications.requestPushToken();
        if (result.status !== 'granted') return result.status;
        const deviceInput = { token: result.token, platform: result.platform };
        const { error } = await dispatch(api.endpoints.registerDevice.initiate({ deviceInput }));
        return error ? 'failed' : 'granted';
    };
}

/** Returns a function that asks for permission and registers the token, unless the account has notifications off. It never rejects. */
export function useEnablePush(): () => Promise<PushStatus> {
    const dispatch = useAppDispatch();
    return useCallback(() => dispatch(registerDevice()), [dispatch]);
}

/** Registers the token again, without prompting, at start-up, after sign-in and on reconnecting: it rotates, and it belongs to one session. */
export function usePushRegistration(): void {
    const { notifications } = useAdapters();
    const enablePush = useEnablePush();
    const account = useAppSelector(selectAccount);
    const isOnline = useAppSelector(selectIsOnline);
    const accountId = account?.pushEnabled ? account.id : null;

    useEffect(() => {
        if (!accountId || !isOnline) return;
        void notifications.getPermission().then((permission) => {
            if (permission === 'granted') void enablePush();
        });
    }, [accountId, isOnline, notifications, enablePush]);
}
