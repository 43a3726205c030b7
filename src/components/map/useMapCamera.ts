import { useState } from 'react';

import type { MapCamera } from '../../adapters';

interface MapCameraState {
    /** Where the map is at rest, or is heading. */
    camera: MapCamera;
    /** The last camera that the app asked for. */
    targetCamera: MapCamera;
    moveCamera: (camera: MapCamera) => void;
    /** Records a move that the map has made by itself. */
    recordCamera: (camera: MapCamera) => void;
}

export function useMapCamera(getInitialCamera: () => MapCamera): MapCameraState {
    const [targetCamera, setTargetCamera] = useState(getInitialCamera);
    const [camera, recordCamera] = useState(targetCamera);

    function moveCamera(nextCamera: MapCamera): void {
        setTargetCamera({ ...nextCamera });
        recordCamera(nextCamera);
    }

    return { camera, targetCamera, moveCamera, recordCamera };
}
