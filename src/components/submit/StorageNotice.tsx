import type { ReactElement } from 'react';

import { selectHasStorageError } from '../../state/drafts/draftsSlice';
import { useAppSelector } from '../../state/hooks';
import { Banner } from '../common';

export function StorageNotice(): ReactElement | null {
    if (!useAppSelector(selectHasStorageError)) return null;
    return (
        <Banner
            fullWidth
            tone="danger"
            title="Drafts aren't being saved."
            message="Free up some space, and keep Big Fly open until you submit."
        />
    );
}
