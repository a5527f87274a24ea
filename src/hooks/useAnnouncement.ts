import { useEffect, useRef } from 'react';
import { AccessibilityInfo } from 'react-native';

/** Reads text out to screen reader users each time it changes. Pass it as initialText too to stay silent on mount. */
export function useAnnouncement(text: string | null, initialText: string | null = null): void {
    const previousText = useRef(initialText);
    useEffect(() => {
        if (text !== null && text !== previousText.current) {
            AccessibilityInfo.announceForAccessibility(text);
        }
        previousText.current = text;
    }, [text]);
}
