import type { ReactElement } from 'react';

import { EmptyArtwork } from '../artwork/EmptyArtwork';
import { EmptyState } from '../common';
import type { QueryStatus } from '../common/QueryView';

export function EmptyQueue({ title, message, query }: { title: string; message: string; query: QueryStatus }): ReactElement {
    return (
        <EmptyState
            artwork={<EmptyArtwork name="shield" />}
            title={title}
            message={message}
            action={{ label: 'Check again', icon: 'refresh', busy: query.isFetching, onPress: query.refetch }}
        />
    );
}
