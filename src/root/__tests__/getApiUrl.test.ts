import { getApiUrl } from '../getApiUrl';

test('API_URL takes precedence over the Metro host', () => {
    expect(getApiUrl({ extra: { apiUrl: 'https://bigfly.example' }, hostUri: '192.168.1.20:8081' })).toBe('https://bigfly.example');
});

test('a trailing slash is removed', () => {
    expect(getApiUrl({ extra: { apiUrl: 'https://bigfly.example/' } })).toBe('https://bigfly.example');
});

test('a development build defaults to port 3000 of the Metro host', () => {
    expect(getApiUrl({ extra: {}, hostUri: '192.168.1.20:8081' })).toBe('http://192.168.1.20:3000');
});

test('throws without API_URL and without Metro', () => {
    expect(() => getApiUrl({ extra: {} })).toThrow('API_URL is not set');
});
