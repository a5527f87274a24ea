import { createContext, type ReactNode } from 'react';

import { useRequiredContext } from './useRequiredContext';

export interface OverlayAction {
    label: string;
    onPress: () => void;
}

export interface SnackbarRequest {
    message: string;
    action?: OverlayAction;
}

export interface DialogRequest {
    title: string;
    message: string;
    /** Shown between message and the actions. */
    details?: ReactNode;
    confirmAction: OverlayAction;
    /** A second way to proceed, between the main one and Cancel. */
    alternativeAction?: OverlayAction;
    isDestructive?: boolean;
}

/** The one snackbar and the one confirm dialog of the app. A new request replaces the visible one. */
export interface Overlays {
    showSnackbar: (request: SnackbarRequest) => void;
    hideSnackbar: () => void;
    /** At most one action of request runs, once. */
    showDialog: (request: DialogRequest) => void;
    /** Makes the screens inert until the returned function is called. */
    registerModal: () => () => void;
}

export const OverlaysContext = createContext<Overlays | null>(null);

export function useOverlays(): Overlays {
    return useRequiredContext(OverlaysContext, 'OverlaysContext');
}
