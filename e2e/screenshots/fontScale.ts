import type { Page } from '@playwright/test';

import type {} from '../../dev/simulateFontScale';

interface Fiber {
    type: unknown;
    return: Fiber | null;
    memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** Runs in the page. Scales each text as a phone does, within the limits that its React Native props set. */
function scaleTextElements(fontScale: number) {
    const animationId = 'fontScale';

    // react-native-web does not pass these props to the DOM, so they are read from the React tree. Nested text inherits them.
    function getMultiplier(element: Element) {
        const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber$'));
        for (let fiber: Fiber | null = fiberKey ? Reflect.get(element, fiberKey) : null; fiber; fiber = fiber.return) {
            const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
            if (allowFontScaling === false) return 1;
            if (maxFontSizeMultiplier) return Math.min(fontScale, maxFontSizeMultiplier);
        }
        return fontScale;
    }

    // The server's pages have no React root, and follow the browser's default font size.
    if (!document.getElementById('root')) {
        document.documentElement.style.fontSize = `${fontScale * 100}%`;
        return;
    }

    for (const animation of document.getAnimations()) {
        if (animation.id === animationId) animation.cancel();
    }
    if (fontScale === 1) return;

    const hasText = (element: Element) =>
        element.matches('input, textarea') || [...element.childNodes].some((node) => node instanceof Text);
    const elements = [...document.querySelectorAll('body :not(svg *)')].filter(hasText);
    const keyframes = elements.map((element) => {
        const { fontSize, lineHeight } = getComputedStyle(element);
        const scaleLength = (length: string) => (length === 'normal' ? length : `${parseFloat(length) * getMultiplier(element)}px`);
        return { fontSize: scaleLength(fontSize), lineHeight: scaleLength(lineHeight) };
    });
    // A finished animation overrides the styles that React owns, and canceling it restores them.
    elements.forEach((element, index) => element.animate(keyframes[index] ?? null, { id: animationId, fill: 'forwards' }));
}

/** Simulates the system text size. It affects only mounted text, so call it again after the layout changes. */
export async function applyFontScale(page: Page, fontScale: number) {
    await page.evaluate((value) => {
        if ((window.simulatedFontScale ?? 1) === value) return;
        window.simulatedFontScale = value;
        window.visualViewport?.dispatchEvent(new Event('resize'));
    }, fontScale);
    await page.evaluate(scaleTextElements, fontScale);
}
