import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AccountIdentity } from '../../components/account/AccountIdentity';
import { EmptyArtwork } from '../../components/artwork/EmptyArtwork';
import { Button, Card, Divider, ListRow, OfflineBanner, Screen, SignedOutView, TabHeader } from '../../components/common';
import type { Account } from '../../state/api';
import { selectBlockedPlayerIds } from '../../state/blocks/blockedPlayerIdsSlice';
import { useAppSelector } from '../../state/hooks';
import { selectAccount } from '../../state/session/accountSlice';
import { formatCount } from '../../utils/format';
import { NotificationSetting } from './NotificationSetting';
import { RoleSetting } from './RoleSetting';
import { useSignOut } from './useSignOut';

const openAbout = (): void => router.push('/about');

function AccountSettings({ account }: { account: Account }): ReactElement {
    const blockedCount = useAppSelector(selectBlockedPlayerIds).length;
    const { signOut, isSigningOut } = useSignOut();
    const header = (
        <>
            <TabHeader title="Account">
                <AccountIdentity account={account} />
            </TabHeader>
            <OfflineBanner message="Changes need a connection." />
        </>
    );

    return (
        <Screen scroll header={header}>
            <Card flush>
                <RoleSetting account={account} />
                <Divider />
                <NotificationSetting account={account} />
            </Card>
            <Card flush>
                <ListRow
                    icon="account-cancel-outline"
                    title="Blocked players"
                    subtitle={blockedCount > 0 ? formatCount(blockedCount, 'player') : 'None'}
                    onPress={() => router.push('/blocked-players')}
                />
                <Divider />
                <ListRow
                    icon="information-outline"
                    title="About Big Fly"
                    subtitle="Policies, contact and credits"
                    onPress={openAbout}
                />
            </Card>
            <Button variant="secondary" icon="logout" label="Sign out" busy={isSigningOut} onPress={signOut} />
            <Button
                variant="danger"
                icon="trash-can-outline"
                label="Delete Account"
                onPress={() => router.push('/delete-account')}
            />
        </Screen>
    );
}

export function AccountScreen(): ReactElement {
    const account = useAppSelector(selectAccount);

    if (account) {
        return <AccountSettings account={account} />;
    }
    return (
        <Screen header={<TabHeader title="Account" />}>
            <SignedOutView
                artwork={<EmptyArtwork name="trophy" />}
                title="Get in the game"
                message="Accounts are for parents, guardians and coaches. All you need is a mobile number."
                secondaryAction={{ label: 'About Big Fly', onPress: openAbout }}
            />
        </Screen>
    );
}
