import type { ComponentType } from 'react';
import type { View } from 'react-native';

import type { KeyValueStorage } from '@/db/keyValueStorage';
import type { Settings } from '@/domain/schemas/settings';

export type HapticPattern = 'selection' | 'action' | 'goal' | 'undo' | 'error';
export type SharedFileType = 'png' | 'pdf' | 'zip';

export interface SharedFile {
    /** The file name without its extension. It must be free of path separators. */
    baseName: string;
    type: SharedFileType;
    /** The bytes, or the URI of a temporary file returned by printPdf or captureView. */
    content: Uint8Array | { uri: string };
}

export interface PickedFile {
    sizeBytes: number;
    readBytes: () => Promise<Uint8Array>;
}

export interface DateTimePickerProps {
    mode: 'date' | 'time';
    value: Date;
    /** A BCP 47 language tag. */
    locale: string;
    isDark: boolean;
    accessibilityLabel: string;
    onChange: (value: Date) => void;
    onClose: () => void;
}

/** Everything that needs a device. Each entry point hands in its own implementation. */
export interface Services {
    storage: KeyValueStorage;
    /** Returns the device's BCP 47 language tags, most preferred first. */
    getLanguageTags: () => string[];
    /** Opens the system share sheet. Resolves when it closes, also on cancel. */
    shareFile: (file: SharedFile) => Promise<void>;
    /** Resolves to null on cancel. */
    pickFile: () => Promise<PickedFile | null>;
    /** Renders html to A4 pages and resolves to the URI of a temporary file. */
    printPdf: (html: string) => Promise<string>;
    /** Resolves to the URI of a temporary PNG of a mounted view. */
    captureView: (view: View) => Promise<string>;
    /** This and the two functions below never throw: a device may refuse any of them. */
    playHaptic: (pattern: HapticPattern) => void;
    setLandscapeLock: (isLocked: boolean) => void;
    setKeepAwake: (isAwake: boolean) => void;
    /** Makes system controls, such as the keyboard and the date picker, follow the app's theme setting. */
    setColorScheme: (theme: Settings['theme']) => void;
    DateTimePicker: ComponentType<DateTimePickerProps>;
}
