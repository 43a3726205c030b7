import type { AxiosInstance } from 'axios';

import type { Adapters } from '../adapters';

/** The extra argument of every thunk and listener. */
export interface StoreDependencies {
    adapters: Adapters;
    /** Carries the API's `baseURL`. Send requests with `sendRequest`, which adds the session. */
    httpClient: AxiosInstance;
}
