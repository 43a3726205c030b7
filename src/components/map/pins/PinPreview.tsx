import { createContext, type ReactElement, type ReactNode, useContext, useState } from 'react';

import type { Position } from '../../../domain';
import type { PinName, Pins } from './pinState';

/** A pin in motion under a drag or a held nudge button. It enters the pin state and its undo history on release. */
export interface PinPreview {
    pin: PinName;
    position: Position;
}

export function applyPreview(pins: Pins, preview: PinPreview | null): Pins {
    return preview ? { ...pins, [preview.pin]: preview.position } : pins;
}

// Two contexts, so that a component that only starts a preview does not render on each frame of it.
const PreviewContext = createContext<PinPreview | null>(null);
const SetPreviewContext = createContext<(preview: PinPreview | null) => void>(() => undefined);

export function PinPreviewProvider({ children }: { children: ReactNode }): ReactElement {
    const [preview, setPreview] = useState<PinPreview | null>(null);
    return (
        <SetPreviewContext value={setPreview}>
            <PreviewContext value={preview}>{children}</PreviewContext>
        </SetPreviewContext>
    );
}

export function usePinPreview(): PinPreview | null {
    return useContext(PreviewContext);
}

export function useSetPinPreview(): (preview: PinPreview | null) => void {
    return useContext(SetPreviewContext);
}
