import type { PushSender } from '../src/gateways/pushSender.ts';
import type { SmsGateway } from '../src/gateways/smsGateway.ts';

/** Records messages, oldest first. */
export class FakeSmsGateway implements SmsGateway {
    readonly messages: { phone: string; body: string }[] = [];

    constructor(private readonly log?: (line: string) => void) {}

    async send(phone: string, body: string): Promise<void> {
        this.messages.push({ phone, body });
        this.log?.(`SMS to ${phone}: ${body}`);
    }
}

/** Records messages, oldest first. */
export class FakePushSender implements PushSender {
    readonly messages: { accountId: string; title: string; body: string; data: Record<string, string> }[] = [];

    async send(accountId: string, title: string, body: string, data: Record<string, string>): Promise<void> {
        this.messages.push({ accountId, title, body, data });
    }
}
