import { AxiosError, type AxiosInstance, create, type InternalAxiosRequestConfig } from 'axios';

interface TestResponse {
    status?: number;
    data?: unknown;
}

type Handler = (request: InternalAxiosRequestConfig) => TestResponse | Promise<TestResponse>;

/** An axios instance that answers from `handlers`, keyed like "GET /players". Any other request fails as a network error. */
export function createTestHttpClient(handlers: Record<string, Handler> = {}): AxiosInstance {
    return create({
        baseURL: 'https://api.test',
        adapter: async (config) => {
            const handler = handlers[`${config.method?.toUpperCase()} ${config.url}`];
            if (!handler) throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);

            const { status = 200, data = '' } = await handler(config);
            const response = { status, data, statusText: '', headers: {}, config };
            if (status >= 400) throw new AxiosError(`Status ${status}`, AxiosError.ERR_BAD_RESPONSE, config, undefined, response);
            return response;
        },
    });
}
