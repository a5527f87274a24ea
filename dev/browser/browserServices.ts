import { getDocumentAsync } from 'expo-document-picker';
import { toPng } from 'html-to-image';

import { deviceServices } from '@/services/deviceServices';
import type { PickedFile, Services, SharedFile } from '@/services/services';

import { BrowserDateTimePicker } from './BrowserDateTimePicker';

/** Downloads the file. A page cannot print to a file, so a PDF arrives as the HTML that a phone would print. */
async function downloadFile({ baseName, type, content }: SharedFile): Promise<void> {
    const link = document.createElement('a');
    link.href = content instanceof Uint8Array ? URL.createObjectURL(new Blob([content.slice()])) : content.uri;
    link.download = `${baseName}.${type === 'pdf' ? 'html' : type}`;
    link.click();
}

async function pickFile(): Promise<PickedFile | null> {
    const file = (await getDocumentAsync({ type: '*/*', base64: false })).assets?.[0].file;
    return file ? { sizeBytes: file.size, readBytes: async () => new Uint8Array(await file.arrayBuffer()) } : null;
}

function ignoreRequest(): void {}

export const browserServices: Services = {
    storage: deviceServices.storage,
    getLanguageTags: deviceServices.getLanguageTags,
    shareFile: downloadFile,
    pickFile,
    printPdf: async (html) => URL.createObjectURL(new Blob([html], { type: 'text/html' })),
    // In a browser the ref of a View is its DOM element.
    captureView: (view) => toPng(view as unknown as HTMLElement, { pixelRatio: 3 }),
    playHaptic: ignoreRequest,
    setLandscapeLock: ignoreRequest,
    setKeepAwake: ignoreRequest,
    setColorScheme: ignoreRequest,
    DateTimePicker: BrowserDateTimePicker,
};
