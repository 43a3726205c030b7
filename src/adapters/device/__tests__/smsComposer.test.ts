import * as Sms from 'expo-sms';
import { Platform } from 'react-native';

import { smsComposer } from '../smsComposer';

jest.mock('expo-sms', () => ({ isAvailableAsync: jest.fn(), sendSMSAsync: jest.fn() }));

const composeText = () => smsComposer.composeText('+12025550199', 'Please confirm');

beforeEach(() => Sms.isAvailableAsync.mockResolvedValue(true));

test('opens the composer with the recipient and the text', async () => {
    Sms.sendSMSAsync.mockResolvedValue({ result: Platform.select({ ios: 'sent', android: 'unknown' }) });
    expect(await composeText()).toEqual({ status: 'opened' });
    expect(Sms.sendSMSAsync).toHaveBeenCalledWith(['+12025550199'], 'Please confirm');
});

test('reports a cancellation', async () => {
    Sms.sendSMSAsync.mockResolvedValue({ result: 'cancelled' });
    expect(await composeText()).toEqual({ status: 'cancelled' });
});

test('reports a device that cannot send texts', async () => {
    Sms.isAvailableAsync.mockResolvedValue(false);
    expect(await composeText()).toEqual({ status: 'unavailable' });
});

test('fails when no messaging app opens', async () => {
    Sms.sendSMSAsync.mockRejectedValue(new Error('No messaging application available'));
    expect(await composeText()).toMatchObject({ status: 'failed' });
});
