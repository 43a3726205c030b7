import { writeFile } from 'node:fs/promises';

import { OpenApiGeneratorV31, OpenAPIRegistry, type RouteConfig } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';

import { accountOperations } from '../src/schemas/accounts.schemas.ts';
import { ballparkOperations } from '../src/schemas/ballparks.schemas.ts';
import { problemSchema } from '../src/schemas/common.schemas.ts';
import { deviceOperations } from '../src/schemas/devices.schemas.ts';
import { leaderboardOperations } from '../src/schemas/leaderboards.schemas.ts';
import { mediaOperations } from '../src/schemas/media.schemas.ts';
import type { Access, Operation, Operations } from '../src/schemas/operation.ts';
import { pageOperations } from '../src/schemas/pages.schemas.ts';
import { playerOperations } from '../src/schemas/players.schemas.ts';
import { profileOperations } from '../src/schemas/profiles.schemas.ts';
import { reviewOperations } from '../src/schemas/review.schemas.ts';
import { safetyOperations } from '../src/schemas/safety.schemas.ts';
import { submissionOperations } from '../src/schemas/submissions.schemas.ts';

const operations: Operations = {
    ...accountOperations,
    ...playerOperations,
    ...profileOperations,
    ...ballparkOperations,
    ...leaderboardOperations,
    ...mediaOperations,
    ...submissionOperations,
    ...safetyOperations,
    ...deviceOperations,
    ...reviewOperations,
    ...pageOperations,
};

const binarySchema = z.string().meta({ format: 'binary' });

function getSecurity(access: Access): RouteConfig['security'] {
    if (access === 'public') return [];
    return access === 'optional' ? [{}, { session: [] }] : [{ session: [] }];
}

function getRequestBody({ body, isFileUpload }: Operation): NonNullable<RouteConfig['request']>['body'] {
    if (isFileUpload) return { required: true, content: { 'multipart/form-data': { schema: z.object({ file: binarySchema }) } } };
    return body && { required: true, content: { 'application/json': { schema: body } } };
}

function getSuccessResponse({ response, responseContentType, status }: Operation): RouteConfig['responses'] {
    if (response) return { [status ?? 200]: { description: 'Success', content: { 'application/json': { schema: response } } } };
    if (responseContentType)
        return { 200: { description: 'Success', content: { [responseContentType]: { schema: binarySchema } } } };
    return { 204: { description: 'Success' } };
}

const registry = new OpenAPIRegistry();
registry.registerComponent('securitySchemes', 'session', { type: 'http', scheme: 'bearer' });

for (const [operationId, operation] of Object.entries(operations)) {
    const { method, path, summary, tags, access, params, query, headers } = operation;
    registry.registerPath({
        operationId,
        method,
        path: path.replace(/:(\w+)/g, '{$1}'),
        summary,
        tags,
        security: getSecurity(access),
        request: { params, query, headers, body: getRequestBody(operation) },
        responses: {
            ...getSuccessResponse(operation),
            default: { description: 'Failure', content: { 'application/problem+json': { schema: problemSchema } } },
        },
    });
}

const document = new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Big Fly API', version: '1.0.0' },
});
await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
