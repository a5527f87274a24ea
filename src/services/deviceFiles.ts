import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import type { View } from 'react-native';
import { captureRef } from 'react-native-view-shot';

import { PDF_PAGE } from '@/styles/pdfPage';

import type { PickedFile, SharedFile, SharedFileType } from './services';

const SHARE_OPTIONS: Record<SharedFileType, { mimeType: string; UTI: string }> = {
    png: { mimeType: 'image/png', UTI: 'public.png' },
    pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
    zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export async function shareFile({ baseName, type, content }: SharedFile): Promise<void> {
    // The receiving app may read the file after the sheet closes, so each share removes the previous file instead of its own.
    const directory = new Directory(Paths.cache, 'shared');
    if (directory.exists) {
        directory.delete();
    }
    directory.create();
    const file = new File(directory, `${baseName}.${type}`);
    if (content instanceof Uint8Array) {
        file.write(content);
    } else {
        await new File(content.uri).move(file);
    }
    await shareAsync(file.uri, SHARE_OPTIONS[type]);
}

export async function pickFile(): Promise<PickedFile | null> {
    // File providers report different MIME types for a zip, so no type is filtered out.
    const result = await getDocumentAsync({ type: '*/*' });
    if (result.canceled) {
        return null;
    }
    const file = new File(result.assets[0].uri);
    return { sizeBytes: file.size, readBytes: () => file.bytes() };
}

export async function printPdf(html: string): Promise<string> {
    const { width, height, margin } = PDF_PAGE;
    // Only iOS reads margins. Android takes them from the @page rule of html.
    const margins = { top: margin, right: margin, bottom: margin, left: margin };
    // Without textZoom, Android scales the page's text by the system font size.
    const { uri } = await printToFileAsync({ html, width, height, margins, textZoom: 100 });
    return uri;
}

export async function captureView(view: View): Promise<string> {
    const pathOrUri = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // iOS returns a path and Android a URI.
    return pathOrUri.startsWith('/') ? `file://${pathOrUri}` : pathOrUri;
}
