import { type ReactElement, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';

import { type PermissionState, useAdapters } from '../../adapters';
import { Banner, ListRow } from '../../components/common';
import { useEnablePush } from '../../hooks/usePushRegistration';
import type { Account } from '../../state/api';
import { spacing } from '../../styles';
import { useAccountUpdate } from './useAccountUpdate';

export function NotificationSetting({ account }: { account: Account }): ReactElement {
    const { notifications, system } = useAdapters();
    const [saveAccount, pendingUpdate] = useAccountUpdate();
    const enablePush = useEnablePush();
    const [permission, setPermission] = useState<PermissionState>();
    const isEnabled = pendingUpdate?.pushEnabled ?? account.pushEnabled;

    // The permission changes in the system settings, from which the app returns to the foreground.
    useEffect(() => {
        const readPermission = (): void => void notifications.getPermission().then(setPermission);
        readPermission();
        return system.subscribeToForeground(readPermission);
    }, [notifications, system]);

    async function changeSetting(pushEnabled: boolean): Promise<void> {
        if ((await saveAccount({ pushEnabled })) && pushEnabled) {
            await enablePush();
            setPermission(await notifications.getPermission());
        }
    }

    return (
        <>
            <ListRow
                icon="bell-outline"
                title="Notifications"
                subtitle="Only review results and witness confirmations"
                trailing={<Switch accessibilityLabel="Notifications" value={isEnabled} onValueChange={changeSetting} />}
            />
            {isEnabled && permission === 'denied' && (
                <Banner
                    tone="warning"
                    icon="bell-off-outline"
                    message="This phone blocks notifications from Big Fly."
                    action={{ label: 'Open Settings', onPress: system.openSettings }}
                    style={styles.banner}
                />
            )}
        </>
    );
}

const styles = StyleSheet.create({
    banner: { marginHorizontal: spacing.lg, marginBottom: spacing.lg },
});
