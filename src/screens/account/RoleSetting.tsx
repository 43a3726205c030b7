import { type ReactElement, useState } from 'react';

import { ROLE_OPTIONS } from '../../components/auth/roleOptions';
import { ChoiceCards, ListRow, Sheet } from '../../components/common';
import type { Account, AccountRole } from '../../state/api';
import { ROLE_LABELS } from '../../utils/format';
import { useAccountUpdate } from './useAccountUpdate';

export function RoleSetting({ account }: { account: Account }): ReactElement {
    const [saveAccount, pendingUpdate] = useAccountUpdate();
    const [isSheetVisible, setIsSheetVisible] = useState(false);
    const role = pendingUpdate?.role ?? account.role;

    function selectRole(nextRole: AccountRole): void {
        setIsSheetVisible(false);
        void saveAccount({ role: nextRole });
    }

    return (
        <>
            <ListRow
                icon="account-outline"
                title="Role"
                subtitle={role ? ROLE_LABELS[role] : undefined}
                onPress={() => setIsSheetVisible(true)}
            />
            <Sheet visible={isSheetVisible} title="Your role" onClose={() => setIsSheetVisible(false)}>
                <ChoiceCards label="Your role" hideLabel options={ROLE_OPTIONS} value={role} onChange={selectRole} />
            </Sheet>
        </>
    );
}
