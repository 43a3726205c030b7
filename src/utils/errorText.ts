import {
    MAX_DISTANCE_FT,
    MAX_PHOTO_BYTES,
    MAX_PHOTO_COUNT,
    MAX_PLAYER_COUNT,
    MAX_VIDEO_BYTES,
    MAX_VIDEO_DURATION_S,
    MAX_WITNESS_REQUEST_COUNT,
    MIN_DISTANCE_FT,
} from '../domain';
import { type ApiErrorCode, getErrorCode, isApiError } from '../state/api/apiError';
import { formatWait } from './format';

const BYTES_PER_MEGABYTE = 1024 * 1024;
const UNKNOWN_ERROR_TEXT = 'Something went wrong. Please try again.';

const ERROR_TEXTS: Record<ApiErrorCode, string> = {
    network_error: "We can't reach Big Fly. Check your connection and try again.",
    timeout: 'That took too long. Check your connection and try again.',

    invalid_request: "Some of those details weren't accepted. Check them and try again.",
    invalid_cursor: 'This list has changed. Pull down to refresh it.',
    unauthenticated: "You've been signed out. Sign in to continue.",
    forbidden: "Your account can't do that.",
    not_found: "That's no longer available.",
    body_too_large: "That's too much to send at once.",
    rate_limited: "You've done that a lot in a short time.",
    internal_error: 'Something went wrong on our side. Please try again.',
    service_unavailable: 'Big Fly is busy right now. Please try again in a moment.',

    phone_invalid: 'Enter a mobile number with its area code.',
    phone_region_unsupported: "We can't text numbers in that country yet.",
    code_incorrect: "That code isn't right. Check the text and try again.",
    code_expired: 'That code has expired. Send a new one.',
    account_suspended: 'This account is suspended. Contact us if you think that is a mistake.',
    registration_incomplete: 'Finish setting up your account first.',
    too_many_attempts: 'Too many wrong codes.',
    sms_failed: "We couldn't send the text. Please try again.",

    player_not_found: 'That player has been deleted.',
    birth_year_out_of_range: "Check the player's birth year.",
    player_limit_reached: `An account can have up to ${MAX_PLAYER_COUNT} players. Delete one to add another.`,

    ballpark_not_found: "We can't find that ballpark anymore. Choose another.",
    ballpark_state_mismatch: "That spot isn't in the state you chose. Check the state and the pin.",

    media_missing: 'Add a photo or a video.',
    media_not_found: 'A photo or video is no longer on our server. Upload it again.',
    media_not_ready: 'Your video is still being prepared. Try again in a moment.',
    media_already_attached: 'That photo or video belongs to another home run.',
    photo_too_large: `That photo is over ${MAX_PHOTO_BYTES / BYTES_PER_MEGABYTE} MB. Choose a smaller one.`,
    photo_too_many_pixels: "That photo's resolution is too high. Choose a smaller one.",
    video_too_large: `That video is over ${MAX_VIDEO_BYTES / BYTES_PER_MEGABYTE} MB. Trim it or choose another.`,
    media_type_unsupported: 'Choose a JPEG, PNG, WebP or HEIC photo, or an MP4 or MOV video.',
    media_corrupt: "We couldn't open that file. Choose another.",
    media_count_invalid: `Add up to ${MAX_PHOTO_COUNT} photos or one video.`,
    video_too_long: `That video is over ${MAX_VIDEO_DURATION_S} seconds. Trim it or choose another.`,
    upload_quota_exceeded: "You've reached today's upload limit.",

    home_run_not_editable: "This home run has been reviewed, so it can't be changed.",
    distance_out_of_range: `Home runs must measure between ${MIN_DISTANCE_FT} and ${MAX_DISTANCE_FT} feet. Check both pins.`,
    plate_too_far: 'Home plate is too far from this ballpark. Move the pin or choose another ballpark.',
    date_in_future: "That date hasn't happened yet at this ballpark.",
    date_too_old: 'That date is too long ago for this player.',
    check_in_inaccurate: "Your location wasn't precise enough to check in. Try again in the open.",
    check_in_too_far: 'That check-in was too far from home plate.',
    check_in_wrong_date: 'You can only check in on the day of the home run.',

    witness_already_confirmed: 'A witness has already confirmed this home run.',
    witness_limit_reached: `You can ask up to ${MAX_WITNESS_REQUEST_COUNT} witnesses for one home run.`,
    witness_link_used: 'That link has already been used.',
    witness_link_expired: 'That link has expired.',
    witness_is_owner: "Your witness must be someone else. That's your own number.",

    block_limit_reached: "You've blocked as many players as you can. Unblock one in Account first.",
    own_content: "You can't do that for your own players.",
    invalid_status_transition: 'Someone has already decided on this.',
    stale_revision: 'This changed while you were looking at it. Check it again.',
};

/** Accepts any string, because a newer server may send a code that this build does not know. */
export function getErrorCodeText(code: string | undefined): string {
    return ERROR_TEXTS[code as ApiErrorCode] ?? UNKNOWN_ERROR_TEXT;
}

/** The sentence that users see for any thrown or returned error. */
export function getErrorText(error: unknown): string {
    const text = getErrorCodeText(getErrorCode(error));
    const isRateLimited = isApiError(error) && error.status === 429;
    return isRateLimited && error.retryAfterS ? `${text} Try again in ${formatWait(error.retryAfterS)}.` : text;
}
