import { fontFamilies, lightTheme } from '../../src/styles';

const NOTICE_DURATION_MS = 12_000;

/** Shows a person what a phone would have opened, with its link. Automated browsers read `deviceLog` instead. */
export function showNotice(title: string, text: string): void {
    if (navigator.webdriver) return;
    const link = /https?:\/\/\S+/.exec(text)?.[0];
    const notice = document.createElement('a');
    notice.textContent = `${title}\n${text}`;
    if (link) Object.assign(notice, { href: link, target: '_blank' });
    Object.assign(notice.style, {
        position: 'fixed',
        inset: '8px 8px auto',
        padding: '12px 16px',
        borderRadius: '12px',
        font: `14px/20px ${fontFamilies.regular}`,
        whiteSpace: 'pre-line',
        overflowWrap: 'anywhere',
        textDecoration: 'none',
        color: lightTheme.tones.warning.foreground,
        background: lightTheme.tones.warning.background,
    });
    notice.addEventListener('click', () => notice.remove());
    document.body.append(notice);
    setTimeout(() => notice.remove(), NOTICE_DURATION_MS);
}
