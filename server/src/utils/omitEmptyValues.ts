/** An empty query parameter or environment variable counts as absent. Coerced to a number, it would be 0. */
export function omitEmptyValues(values: object): Record<string, unknown> {
    return Object.fromEntries(Object.entries(values).filter(([, value]) => value !== ''));
}
