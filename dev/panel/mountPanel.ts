import { TEST_PHONES } from '../testLogins';
import { PANEL_CSS } from './panelStyles';

const POLL_INTERVAL_MS = 500;
const MAX_MESSAGE_COUNT = 4;

interface SmsMessage {
    phone: string;
    body: string;
}

function createElement(tagName: string, properties: Partial<HTMLElement>, ...children: (Node | string)[]): HTMLElement {
    const element = Object.assign(document.createElement(tagName), properties);
    element.append(...children);
    return element;
}

/** Types `text` into the input with the given autofill type, as a phone's keyboard suggestion does. */
function autofillInput(autocomplete: 'tel' | 'one-time-code', text: string): void {
    const input = document.querySelector<HTMLInputElement>(`input[autocomplete="${autocomplete}"]`);
    if (input) {
        input.focus();
        input.select();
        document.execCommand('insertText', false, text);
    }
}

function renderLogin([name, phone]: [string, string]): HTMLElement {
    return createElement('button', { onclick: () => autofillInput('tel', phone) }, createElement('strong', {}, name), phone);
}

function renderMessage({ phone, body }: SmsMessage): HTMLElement {
    const onclick = (): void => autofillInput('one-time-code', /\d{6}/.exec(body)?.[0] ?? '');
    return createElement('button', { className: 'message', onclick }, `Text to ${phone}`, createElement('strong', {}, body));
}

/** react-native-web takes the window size from the visual viewport, which must report the simulated screen. */
function reportBodyAsViewport(): void {
    Object.defineProperties(window.visualViewport, {
        width: { get: () => document.body.clientWidth },
        height: { get: () => document.body.clientHeight },
    });
    const reportResize = (): unknown => window.visualViewport?.dispatchEvent(new Event('resize'));
    reportResize();
    new ResizeObserver(reportResize).observe(document.body);
}

/** Shows the test logins and the texts of the fake SMS gateway beside the app. */
export function mountPanel(apiUrl: string): void {
    const messageList = createElement('div', {});
    const panel = createElement(
        'aside',
        { id: 'dev-panel', ariaLabel: 'Development tools' },
        createElement('h2', {}, 'Test logins'),
        createElement('p', {}, 'On the sign-in screen, click one to fill it in. Any other US number creates an account.'),
        createElement('div', { className: 'logins' }, ...Object.entries(TEST_PHONES).map(renderLogin)),
        createElement('h2', {}, 'Texts'),
        createElement('p', {}, 'Nothing is really sent. Click a text to enter its code.'),
        messageList
    );
    document.head.append(createElement('style', {}, PANEL_CSS));
    document.documentElement.append(panel);
    reportBodyAsViewport();

    let renderedCount = 0;
    async function refreshMessages(): Promise<void> {
        const { items }: { items: SmsMessage[] } = await (await fetch(`${apiUrl}/dev/sms`)).json();
        if (items.length !== renderedCount) {
            renderedCount = items.length;
            messageList.replaceChildren(...items.slice(-MAX_MESSAGE_COUNT).reverse().map(renderMessage));
        }
    }

    setInterval(() => {
        const isSigningIn = panel.classList.toggle('signing-in', location.pathname.startsWith('/sign-in'));
        // The app already reports an unreachable server.
        if (isSigningIn) refreshMessages().catch(() => undefined);
    }, POLL_INTERVAL_MS);
}
