/** The browser tests set `apiUrl`, so that one build of the preview can run against any server. */
export const apiUrl = localStorage.getItem('dev:apiUrl') ?? String(process.env.EXPO_PUBLIC_API_URL);
