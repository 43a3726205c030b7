import type { z } from 'zod';

import { ApiError } from '../errors.ts';

const MAX_REPORTED_ISSUE_COUNT = 5;
const MAX_REPORTED_VALUE_LENGTH = 80;

function describeIssue(location: string, { path, message, input }: z.core.$ZodIssue): string {
    const parameter = [location, ...path.map(String)].join('.');
    const isScalar = input !== undefined && typeof input !== 'object';
    return isScalar
        ? `${parameter} = ${JSON.stringify(input).slice(0, MAX_REPORTED_VALUE_LENGTH)}: ${message}`
        : `${parameter}: ${message}`;
}

/** Parses one part of a request, or throws 400 with the name and value of each invalid parameter. */
export function parseRequestPart(
    location: 'path' | 'query' | 'headers' | 'body',
    schema: z.ZodType | undefined,
    input: unknown
): unknown {
    if (!schema) return undefined;
    const result = schema.safeParse(input, { reportInput: true });
    if (result.success) return result.data;
    const detail = result.error.issues.slice(0, MAX_REPORTED_ISSUE_COUNT).map((issue) => describeIssue(location, issue));
    // A malformed path parameter identifies no resource.
    throw new ApiError(location === 'path' ? 'not_found' : 'invalid_request', detail.join('; '));
}
