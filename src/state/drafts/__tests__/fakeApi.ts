import { AxiosError, create as createHttpClient, type InternalAxiosRequestConfig } from 'axios';

/** `lost` lets the server process the request and drops its response. `stalled` never answers. */
type Fault = 'network' | 'lost' | 'stalled' | { status: number; code: string };

class Refusal extends Error {
    constructor(
        readonly status: number,
        readonly code: string
    ) {
        super(code);
    }
}

/** The endpoints that the queue uses, with the server's idempotency rules and injectable faults. */
export function createFakeApi() {
    const uploadsByKey = new Map<string, { id: string; status: string; failureCode: string | null }>();
    const ballparksByKey = new Map<string, object>();
    const homeRunsByKey = new Map<string, Record<string, unknown>>();
    const faultsByRoute = new Map<string, Fault[]>();
    const routes: string[] = [];
    const settings = { uploadStatus: 'ready' };
    let idCount = 0;

    const findUpload = (id: string) => [...uploadsByKey.values()].find((upload) => upload.id === id);

    function getOrCreate<Value>(values: Map<string, Value>, key: string, createValue: (id: string) => Value) {
        if (!values.has(key)) values.set(key, createValue(`server-${++idCount}`));
        return values.get(key);
    }

    function handleRequest(route: string, id: string, config: InternalAxiosRequestConfig) {
        const key = String(config.headers.get('Idempotency-Key'));
        const body = typeof config.data === 'string' ? JSON.parse(config.data) : undefined;
        switch (route) {
            case 'POST /media':
                return getOrCreate(uploadsByKey, key, (newId) => ({ id: newId, status: settings.uploadStatus, failureCode: null }));
            case 'GET /media':
                if (!findUpload(id)) throw new Refusal(404, 'media_not_found');
                return findUpload(id);
            case 'POST /ballparks':
                return getOrCreate(ballparksByKey, key, (newId) => ({ ...body, id: newId, timeZone: 'America/Chicago' }));
            case 'POST /homeruns':
                if (!homeRunsByKey.has(key) && !body.mediaIds.every(findUpload)) throw new Refusal(404, 'media_not_found');
                return getOrCreate(homeRunsByKey, key, (newId) => ({ ...body, id: newId }));
            case 'PUT /homeruns':
                return Object.assign([...homeRunsByKey.values()].find((homeRun) => homeRun.id === id) ?? {}, body);
            default:
                throw new Error(`Unexpected request ${route}`);
        }
    }

    async function sendRequest(config: InternalAxiosRequestConfig) {
        const [, resource, id = ''] = (config.url ?? '').split('/');
        const route = `${config.method?.toUpperCase()} /${resource}`;
        const fault = faultsByRoute.get(route)?.shift();
        const toResponse = (status: number, data: unknown) => ({
            status,
            data: JSON.stringify(data),
            statusText: '',
            headers: {},
            config,
        });
        routes.push(route);

        if (fault === 'stalled') await new Promise((resolve) => config.signal?.addEventListener?.('abort', resolve));
        if (fault === 'network' || fault === 'stalled') throw new AxiosError('Network Error', 'ERR_NETWORK');
        try {
            if (typeof fault === 'object') throw new Refusal(fault.status, fault.code);
            const response = toResponse(200, handleRequest(route, id, config));
            if (fault === 'lost') throw new AxiosError('timeout', 'ECONNABORTED');
            return response;
        } catch (error) {
            if (!(error instanceof Refusal)) throw error;
            throw new AxiosError(error.code, undefined, config, undefined, toResponse(error.status, { code: error.code }));
        }
    }

    return {
        httpClient: createHttpClient({ adapter: sendRequest }),
        settings,
        uploadsByKey,
        getHomeRuns: () => [...homeRunsByKey.values()],
        getBallparks: () => [...ballparksByKey.values()],
        countRequests: (route: string) => routes.filter((candidate) => candidate === route).length,
        /** Each fault applies to one request, in order. */
        injectFaults: (route: string, ...faults: Fault[]) => void faultsByRoute.set(route, faults),
    };
}
