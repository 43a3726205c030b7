/** Every error `code` of the API with its HTTP status. Codes are stable: the app maps them to the text that users see. */
export const ERROR_STATUSES = {
    invalid_request: 400,
    invalid_cursor: 400,
    unauthenticated: 401,
    forbidden: 403,
    not_found: 404,
    body_too_large: 413,
    rate_limited: 429,
    internal_error: 500,
    service_unavailable: 503,

    phone_invalid: 400,
    phone_region_unsupported: 400,
    code_incorrect: 401,
    code_expired: 401,
    account_suspended: 403,
    registration_incomplete: 403,
    too_many_attempts: 429,
    sms_failed: 503,

    player_not_found: 404,
    birth_year_out_of_range: 422,
    player_limit_reached: 422,

    ballpark_not_found: 404,
    ballpark_state_mismatch: 422,

    media_missing: 400,
    media_not_found: 404,
    media_not_ready: 409,
    media_already_attached: 409,
    photo_too_large: 413,
    photo_too_many_pixels: 413,
    video_too_large: 413,
    media_type_unsupported: 415,
    media_corrupt: 422,
    media_count_invalid: 422,
    video_too_long: 422,
    upload_quota_exceeded: 429,

    home_run_not_editable: 409,
    distance_out_of_range: 422,
    plate_too_far: 422,
    date_in_future: 422,
    date_too_old: 422,
    check_in_inaccurate: 422,
    check_in_too_far: 422,
    check_in_wrong_date: 422,

    witness_already_confirmed: 409,
    witness_limit_reached: 409,
    witness_link_used: 410,
    witness_link_expired: 410,
    witness_is_owner: 422,

    own_content: 403,
    block_limit_reached: 422,
    invalid_status_transition: 409,
    stale_revision: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

interface ApiErrorOptions {
    /** Sent as the `Retry-After` header and in the response body. */
    retryAfterS?: number;
    cause?: unknown;
}

/** An expected failure. `detail` is sent to the client and never logged, so it may name the offending value. */
export class ApiError extends Error {
    readonly code: ErrorCode;
    readonly status: number;
    readonly retryAfterS: number | undefined;

    constructor(code: ErrorCode, detail: string, { retryAfterS, cause }: ApiErrorOptions = {}) {
        super(detail, { cause });
        this.name = 'ApiError';
        this.code = code;
        this.status = ERROR_STATUSES[code];
        this.retryAfterS = retryAfterS;
    }
}
