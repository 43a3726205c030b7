import { darkTheme, fontFamilies } from '../../src/styles';

const { colors } = darkTheme;

/**
 * The panel is a sibling of the body, which acts as the phone's screen; its transform makes it contain the app's modals.
 * A narrow window shows the panel as a strip above the app, and only during sign-in.
 */
export const PANEL_CSS = `
    html { display: flex; flex-direction: column; }
    body { flex: 1; min-height: 0; transform: translateZ(0); }
    #dev-panel { order: -1; display: none; padding: 6px 12px; font: 12px/16px ${fontFamilies.regular}; }
    #dev-panel { color: ${colors.textMuted}; background: ${colors.mediaBackground}; }
    #dev-panel.signing-in { display: block; }
    #dev-panel h2, #dev-panel p, #dev-panel .message ~ .message { display: none; }
    #dev-panel .logins { display: flex; gap: 6px; }
    #dev-panel button { flex: 1; padding: 4px; border: 0; border-radius: 8px; font: inherit; cursor: pointer; }
    #dev-panel button { color: ${colors.textMuted}; background: ${colors.surfaceMuted}; }
    #dev-panel strong { display: block; font: 12px/16px ${fontFamilies.semiBold}; color: ${colors.text}; }
    #dev-panel .logins strong { text-transform: capitalize; }
    #dev-panel .message { width: 100%; margin-top: 6px; padding: 4px 8px; text-align: left; }

    @media (min-width: 820px) {
        html { flex-direction: row; align-items: center; justify-content: center; gap: 40px; background: ${colors.avatar}; }
        body { flex: none; width: 390px; height: min(844px, 100% - 32px); overflow: hidden; }
        html { overflow: hidden; }
        #dev-panel { order: 0; display: block; width: 320px; padding: 8px 20px 20px; border-radius: 16px; }
        #dev-panel { background: ${colors.background}; }
        #dev-panel h2 { display: block; margin: 16px 0 4px; font: 22px ${fontFamilies.condensed}; color: ${colors.text}; }
        #dev-panel p, #dev-panel .message ~ .message { display: block; }
        #dev-panel button, #dev-panel .message { padding: 8px; }
    }
`;
