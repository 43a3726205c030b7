import { formatPhone, parsePhone } from '../phone';

test.each([
    '2025550142',
    '(202) 555-0142',
    '1-202-555-0142',
    '+1 202.555.0142',
    '\u202a+1 (202) 555\u20110142\u202c',
    'tel:+12025550142',
])('parsePhone accepts %j', (text) => expect(parsePhone(text)).toBe('+12025550142'));

test.each(['', '555-0142', '202555014', '20255501429', 'call me'])('parsePhone rejects %j', (text) => {
    expect(parsePhone(text)).toBeUndefined();
});

test.each([
    ['+12025550142', '(202) 555-0142'],
    ['+442079460958', '+44 20 7946 0958'],
    ['202', '202'],
])('formatPhone(%s) is %s', (text, expected) => expect(formatPhone(text)).toBe(expected));
