import type { z } from 'zod';

/**
 * Who may call an operation.
 * - `public`: anyone; the session is not read, so the response is the same for every caller.
 * - `optional`: anyone; a session is used when one is sent.
 * - `signedIn`: any session, including one whose account has not completed registration.
 * - `member`: an account that has chosen a role, confirmed its age and accepted the terms.
 * - `reviewer`: a member with the reviewer role.
 */
export type Access = 'public' | 'optional' | 'signedIn' | 'member' | 'reviewer';

/** One entry of `openapi.json`. The same object validates the request and types the handler. */
export interface Operation {
    method: 'get' | 'post' | 'put' | 'patch' | 'delete';
    /** Express syntax: `/players/:id`. */
    path: string;
    summary: string;
    /** A query is cached in the app under its tags, and a mutation invalidates its tags. */
    tags: string[];
    access: Access;
    params?: z.ZodObject;
    query?: z.ZodObject;
    headers?: z.ZodObject;
    body?: z.ZodType;
    /** The body is `multipart/form-data` with one part named `file`, which the handler reads. */
    isFileUpload?: true;
    /** The JSON response. Without it and without `responseContentType`, the response is 204. */
    response?: z.ZodType;
    /** Status of the JSON response; the default is 200. */
    status?: 201;
    /** The handler writes a response of this type itself. */
    responseContentType?: string;
}

/** Operations keyed by `operationId`. */
export type Operations = Record<string, Operation>;
