import { type ReactElement, useEffect } from 'react';
import { Keyboard, useWindowDimensions } from 'react-native';
import { Modal, type ModalProps } from 'react-native-paper';

import { useOverlays } from '@/hooks/useOverlays';
import { useAppTheme } from '@/styles/theme';

interface ModalSurfaceProps extends Omit<ModalProps, 'visible'> {
    maxWidth: number;
    /** The least distance to each side of the window. */
    sideMargin?: number;
}

/** The surface of a dialog or a sheet. While mounted, it hides the screen behind it from screen readers. */
export function ModalSurface({ maxWidth, sideMargin = 0, contentContainerStyle, ...modalProps }: ModalSurfaceProps): ReactElement {
    const { colors } = useAppTheme();
    const { registerModal } = useOverlays();
    // On iOS, Paper splits this style across two views and a maxWidth would limit only the inner one.
    const width = Math.min(maxWidth, useWindowDimensions().width - 2 * sideMargin);

    useEffect(() => {
        Keyboard.dismiss();
        return registerModal();
    }, [registerModal]);

    return (
        <Modal
            visible
            contentContainerStyle={[
                { width, alignSelf: 'center', backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.outline },
                contentContainerStyle,
            ]}
            {...modalProps}
        />
    );
}
