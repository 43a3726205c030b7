import { type Request, type Response, Router } from 'express';
import type { z } from 'zod';

import type { AppContext } from '../context.ts';
import { authorizeRequest } from '../middleware/authorize.ts';
import { parseRequestPart } from '../middleware/validate.ts';
import type { Operation } from '../schemas/operation.ts';
import type { SessionAccount } from '../services/accounts/sessions.service.ts';
import { omitEmptyValues } from '../utils/omitEmptyValues.ts';

type Parsed<Schema> = Schema extends z.ZodType ? z.output<Schema> : undefined;

interface HandlerInput<Definition extends Operation> {
    account: Definition['access'] extends 'public' | 'optional' ? SessionAccount | null : SessionAccount;
    params: Parsed<Definition['params']>;
    query: Parsed<Definition['query']>;
    headers: Parsed<Definition['headers']>;
    body: Parsed<Definition['body']>;
    request: Request;
    response: Response;
}

type HandlerOutput<Definition extends Operation> = Definition['response'] extends z.ZodType
    ? z.input<Definition['response']>
    : void;

/** Binds operations to handlers: it authorizes the caller, validates the request and sends the response. */
export class ApiRouter {
    readonly router = Router();

    constructor(private readonly context: AppContext) {}

    handle<Definition extends Operation>(
        operation: Definition,
        handler: (input: HandlerInput<Definition>) => HandlerOutput<Definition> | Promise<HandlerOutput<Definition>>
    ): void {
        this.router[operation.method](operation.path, async (request, response) => {
            // Every response is revalidated, so that no cache serves hidden or deleted content.
            response.set('Cache-Control', operation.access === 'public' ? 'no-cache' : 'private, no-store');
            const input = {
                account: await authorizeRequest(this.context, request, operation.access),
                params: parseRequestPart('path', operation.params, request.params),
                query: parseRequestPart('query', operation.query, omitEmptyValues(request.query)),
                headers: parseRequestPart('headers', operation.headers, request.headers),
                body: parseRequestPart('body', operation.body, request.body),
                request,
                response,
            };
            const output = await handler(input as HandlerInput<Definition>);

            // Parsing removes every field that the schema does not list, so a private column cannot leak.
            if (operation.response) response.status(operation.status ?? 200).json(operation.response.parse(output));
            else if (!operation.responseContentType) response.status(204).end();
        });
    }
}
