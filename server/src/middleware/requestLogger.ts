import { randomUUID } from 'node:crypto';

import type { Request, RequestHandler, Response } from 'express';
import type { Logger } from 'pino';
import { pinoHttp } from 'pino-http';

/** URLs contain tokens, search text and coordinates, so a request is logged by its route pattern. */
function describeRequest(request: Request, response: Response, { responseTime }: { responseTime: number }): object {
    const route: { path: string } | undefined = request.route;
    return { method: request.method, route: route?.path, status: response.statusCode, durationMs: responseTime };
}

export function createRequestLogger(logger: Logger): RequestHandler {
    return pinoHttp<Request, Response>({
        logger,
        quietReqLogger: true,
        quietResLogger: true,
        customAttributeKeys: { reqId: 'requestId' },
        genReqId: (_request, response) => {
            const requestId = randomUUID();
            response.setHeader('X-Request-Id', requestId);
            return requestId;
        },
        customSuccessObject: describeRequest,
        customErrorObject: (request, response, _error, entry) => describeRequest(request, response, entry),
    });
}
