/**
 * A browser dialog needs an accessible name, and react-native-element-dropdown passes none to its Modal.
 * This gives it the name of its list. A native modal has no name, so a phone needs no equivalent.
 */
export function labelDropdownDialogs(): void {
    new MutationObserver(() => {
        for (const list of document.querySelectorAll('[role="radiogroup"][data-testid$="flatlist"]')) {
            list.closest('[role="dialog"]')?.setAttribute('aria-label', list.ariaLabel ?? '');
        }
    }).observe(document.body, { subtree: true, attributeFilter: ['role'] });
}
