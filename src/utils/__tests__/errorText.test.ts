import { getErrorText } from '../errorText';

test('a rate limit says how long to wait', () => {
    expect(getErrorText({ status: 429, code: 'rate_limited', retryAfterS: 1_500 })).toMatch(/Try again in 25 minutes\.$/);
});

test.each([
    ['a code from a newer server', { status: 422, code: 'not_in_this_build' }],
    ['an exception', new TypeError('x is undefined')],
    ['no error', undefined],
])('%s gives the generic text', (_description, error) => {
    expect(getErrorText(error)).toBe('Something went wrong. Please try again.');
});
