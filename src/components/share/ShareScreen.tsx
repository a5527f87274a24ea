import { type ReactElement, type ReactNode, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useServices } from '@/hooks/useServices';
import { spacing } from '@/styles/dimensions';

import { ImagePreview } from './ImagePreview';
import { useFileSharing } from './useFileSharing';
import { AlertText } from '../common/AlertText';
import { AppButton } from '../common/AppButton';
import { AppText } from '../common/AppText';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

interface ShareScreenProps {
    title: string;
    hint: string;
    fileBaseName: string;
    imageCaption: string;
    /** Resolves to the URI of a temporary PDF. Without it the screen offers the image only. */
    createPdf?: () => Promise<string>;
    /** The content of the image. */
    children: ReactNode;
}

/** Previews an image and hands it, or a PDF, to the system share sheet. */
export function ShareScreen({ title, hint, fileBaseName, imageCaption, createPdf, children }: ShareScreenProps): ReactElement {
    const { t } = useTranslation();
    const { captureView } = useServices();
    const { busyType, failedType, shareNewFile } = useFileSharing(fileBaseName);
    const previewRef = useRef<View>(null);
    const failureMessage = failedType && t(`share.failures.${failedType}`);

    async function captureImage(): Promise<string> {
        if (!previewRef.current) {
            throw new Error('previewRef is not attached to a mounted view');
        }
        return captureView(previewRef.current);
    }

    const footer = (
        <>
            {failureMessage !== null && (
                <AlertText variant="label" tone="negative">
                    {failureMessage}
                </AlertText>
            )}
            <View style={styles.buttons}>
                {createPdf && (
                    <AppButton
                        variant="secondary"
                        label={t('share.buttons.pdf')}
                        loading={busyType === 'pdf'}
                        disabled={busyType !== null}
                        testID="share-pdf"
                        style={styles.button}
                        onPress={() => shareNewFile('pdf', createPdf)}
                    />
                )}
                <AppButton
                    label={t('share.buttons.png')}
                    loading={busyType === 'png'}
                    disabled={busyType !== null}
                    testID="share-image"
                    style={styles.button}
                    onPress={() => shareNewFile('png', captureImage)}
                />
            </View>
        </>
    );

    return (
        <Screen header={<ScreenHeader title={title} />} footer={footer}>
            <View style={styles.content}>
                <ImagePreview ref={previewRef} caption={imageCaption}>
                    {children}
                </ImagePreview>
                <AppText variant="caption" tone="muted" style={styles.hint}>
                    {hint}
                </AppText>
            </View>
        </Screen>
    );
}

const styles = StyleSheet.create({
    content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
    hint: { textAlign: 'center' },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1 },
});
