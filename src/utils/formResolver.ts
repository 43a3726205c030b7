import type { FieldErrors, FieldValues, Resolver } from 'react-hook-form';
import type { z } from 'zod';

/**
 * Validates a form with `schema`, and reports the first issue of each top-level field.
 * The @hookform/resolvers package would add a second build of react-hook-form to the phone bundles.
 */
export function createFormResolver<Values extends FieldValues>(schema: z.ZodType<Values>): Resolver<Values> {
    return (values) => {
        const result = schema.safeParse(values);
        if (result.success) return { values: result.data, errors: {} };
        const errors: Record<string, { type: string; message: string }> = {};
        for (const { path, code, message } of result.error.issues) errors[String(path[0])] ??= { type: code, message };
        return { values: {}, errors: errors as FieldErrors<Values> };
    };
}
