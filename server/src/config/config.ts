import path from 'node:path';
import { fileURLToPath } from 'node:url';

import { z } from 'zod';

import { omitEmptyValues } from '../utils/omitEmptyValues.ts';

/** The directory of the server's package.json; the same for `src/` and the compiled `dist/`. */
export const SERVER_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

/** npm changes the working directory, and records the one in which the user typed the command as INIT_CWD. */
export function resolveUserPath(userPath: string): string {
    return path.resolve(process.env.INIT_CWD ?? process.cwd(), userPath);
}

export const pathSchema = z.string().transform(resolveUserPath);
const httpUrlSchema = z.url({ protocol: /^https?$/ });
const listSchema = z.string().transform((list) => list.split(',').map((item) => item.trim()));

export const databaseEnvironmentSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

// The default of app.config.ts.
const DEFAULT_APP_ID = 'app.bigfly';
const S3_REQUIRED_VARIABLES = ['S3_ENDPOINT', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

export const configSchema = databaseEnvironmentSchema
    .extend({
        HOST: z.string().default('0.0.0.0'),
        PORT: z.coerce.number().int().min(0).max(65535).default(3000),
        PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/+$/, '')),
        HMAC_SECRET: z.string().min(32),
        TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).optional(),
        CONVERSION_CONCURRENCY: z.coerce.number().int().min(1).default(1),
        RUN_WORKER: z.stringbool().default(true),
        LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
        SMS_ALLOWED_REGIONS: listSchema.pipe(z.array(z.string().regex(/^[A-Z]{2}$/))).default(['US']),
        MEDIA_DIRECTORY: pathSchema.default(path.join(SERVER_DIRECTORY, 'storage')),
        MAP_TILE_DIRECTORY: pathSchema.optional(),
        S3_BUCKET: z.string().optional(),
        S3_ENDPOINT: httpUrlSchema.optional(),
        S3_REGION: z.string().default('us-east-1'),
        S3_ACCESS_KEY_ID: z.string().optional(),
        S3_SECRET_ACCESS_KEY: z.string().optional(),
        OPERATOR_NAME: z.string().default('Big Fly'),
        OPERATOR_ADDRESS: z.string().optional(),
        OPERATOR_EMAIL: z.email().optional(),
        APPLE_TEAM_ID: z.string().optional(),
        IOS_BUNDLE_IDENTIFIER: z.string().default(DEFAULT_APP_ID),
        APP_STORE_URL: httpUrlSchema.optional(),
        PLAY_STORE_URL: httpUrlSchema.optional(),
        ANDROID_PACKAGE: z.string().default(DEFAULT_APP_ID),
        ANDROID_CERTIFICATE_FINGERPRINTS: listSchema.optional(),
    })
    .refine(
        (config) => config.S3_BUCKET === undefined || S3_REQUIRED_VARIABLES.every((name) => config[name] !== undefined),
        `S3_BUCKET requires ${S3_REQUIRED_VARIABLES.join(', ')}`
    );

// `fetch` rejects a URL with credentials, in an error that quotes them.
const gatewayUrlSchema = httpUrlSchema.refine(
    (url) => !/^https?:\/\/[^/]*@/i.test(url),
    'must not contain a user name or password'
);

function isPublicDeployment({ PUBLIC_URL }: Config): boolean {
    return PUBLIC_URL.startsWith('https:');
}

export const productionConfigSchema = configSchema
    .safeExtend({ SMS_GATEWAY_URL: gatewayUrlSchema, SMS_GATEWAY_TOKEN: z.string(), PUSH_GATEWAY_URL: gatewayUrlSchema })
    // The server speaks only HTTP. Behind an undeclared proxy, every user would share the rate limits of one address.
    .refine(
        (config) => !isPublicDeployment(config) || config.TRUSTED_PROXY_COUNT !== undefined,
        'An https PUBLIC_URL requires TRUSTED_PROXY_COUNT, the number of proxies in front of this server'
    )
    .refine(
        (config) => !isPublicDeployment(config) || config.OPERATOR_EMAIL !== undefined,
        'An https PUBLIC_URL requires OPERATOR_EMAIL, the contact on the child safety and privacy pages'
    );

export type Config = z.infer<typeof configSchema>;

/** A failure that the operator can correct; entry points print its message without a stack trace. */
export class StartupError extends Error {}

/** Validates environment variables. An empty value counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: NodeJS.ProcessEnv): z.infer<Schema> {
    const variables = omitEmptyValues(environment);
    const result = schema.safeParse(variables, { error: (issue) => (issue.input === undefined ? 'is required' : undefined) });
    if (result.success) return result.data;
    const problems = result.error.issues.map((issue) => `  ${[...issue.path.slice(0, 1), issue.message].join(': ')}`);
    throw new StartupError(['Invalid environment variables:', ...problems].join('\n'));
}
