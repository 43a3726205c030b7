import { createBaseContext } from './baseContext.ts';
import { parseEnvironment, productionConfigSchema } from './config/config.ts';
import { loadEnvironment } from './config/environment.ts';
import type { AppContext } from './context.ts';
import { createGorushPushSender } from './gateways/pushSender.ts';
import { createHttpSmsGateway } from './gateways/smsGateway.ts';

export function createProductionContext(): AppContext {
    const config = parseEnvironment(productionConfigSchema, loadEnvironment());
    const baseContext = createBaseContext(config);
    return {
        ...baseContext,
        smsGateway: createHttpSmsGateway({ url: config.SMS_GATEWAY_URL, token: config.SMS_GATEWAY_TOKEN }),
        pushSender: createGorushPushSender({
            url: config.PUSH_GATEWAY_URL,
            db: baseContext.db,
            iosBundleIdentifier: config.IOS_BUNDLE_IDENTIFIER,
        }),
    };
}
