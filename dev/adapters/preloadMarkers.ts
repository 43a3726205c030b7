const markerContext = require.context('../../assets/markers', false, /\/[\w-]+\.png$/);
const loadedImages: HTMLImageElement[] = [];

/** A phone has the marker images in its bundle. The browser must hold them in memory to draw pins offline. */
export function preloadMarkers(): void {
    for (const key of markerContext.keys()) {
        loadedImages.push(Object.assign(new Image(), { src: markerContext<{ uri: string }>(key).uri }));
    }
}
