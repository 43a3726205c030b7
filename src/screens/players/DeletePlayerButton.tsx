import type { ReactElement } from 'react';

import { Button, useConfirm, useToast } from '../../components/common';
import { getErrorStatus, type OwnPlayer, useDeletePlayerMutation } from '../../state/api';
import { getErrorText } from '../../utils/errorText';

export function DeletePlayerButton({ player, onDeleted }: { player: OwnPlayer; onDeleted: () => void }): ReactElement {
    const confirm = useConfirm();
    const showToast = useToast();
    const [deletePlayer, { isLoading }] = useDeletePlayerMutation();

    async function requestDeletion(): Promise<void> {
        const isConfirmed = await confirm({
            title: `Delete ${player.firstName}?`,
            message: `All of ${player.firstName}'s home runs, photos, videos, ranks and cards go too. This can't be undone.`,
            confirmLabel: 'Delete',
            destructive: true,
        });
        if (!isConfirmed) {
            return;
        }
        const { error } = await deletePlayer({ id: player.id });
        // A 404 means that an earlier attempt succeeded and its response was lost.
        if (error && getErrorStatus(error) !== 404) {
            showToast(getErrorText(error), { tone: 'danger' });
            return;
        }
        showToast(`${player.firstName} was deleted.`);
        onDeleted();
    }

    return <Button variant="danger" icon="trash-can-outline" label="Delete player" busy={isLoading} onPress={requestDeletion} />;
}
