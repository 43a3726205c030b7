/** The browser tests set `apiUrl`, so that one build of the preview can run against any server. */
export const apiUrl = localStorage.getItem('dev:apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL);

/** Set by the browser tests and the screenshots, which show only the app. */
export const isPanelHidden = localStorage.getItem('dev:hidePanel') === 'true';
