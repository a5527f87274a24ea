import { useWindowDimensions } from 'react-native';
import { type EdgeInsets, useSafeAreaInsets } from 'react-native-safe-area-context';

import { COURT_ASPECT_RATIO } from '@/domain/courtGeometry';
import { TABLET_MIN_SIZE } from '@/styles/dimensions';

export const LIVE_GAP = 6;

/** Three rows of answers. */
const MIN_PROMPT_HEIGHT = 148;
/** Four answers side by side. */
const MIN_PROMPT_ROW_WIDTH = 290;

/** The longest label, "Recuperação", needs 78 points in each of the four columns. */
const MIN_GRID_WIDTH = 324;
const GRID_WIDTH_RATIO = 0.54;

const PHONE_SIZES = { buttonHeight: 44, railWidth: 88, minFeedWidth: 172, stripHeight: 92, gridHeight: 102, kpiRowHeight: 0 };
const TABLET_SIZES = {
    buttonHeight: 72,
    railWidth: 128,
    minFeedWidth: 260,
    stripHeight: 150,
    gridHeight: 200,
    kpiRowHeight: 96,
};

interface LiveLayout {
    isPortrait: boolean;
    isTablet: boolean;
    padding: EdgeInsets;
    /** The width inside padding. */
    width: number;
    courtWidth: number;
    /** The width of the action grid in landscape, where it shares a row with the strip. */
    gridWidth: number;
    /** The four answers of a prompt go in one row when system bars leave no height for two. */
    promptColumnCount: number;
    sizes: typeof PHONE_SIZES;
}

/** Gives the court all the space that the fixed-size controls leave. */
export function computeLiveLayout(window: { width: number; height: number }, insets: EdgeInsets): LiveLayout {
    const isPortrait = window.height > window.width;
    const isTablet = Math.min(window.width, window.height) >= TABLET_MIN_SIZE;
    const sizes = isTablet ? TABLET_SIZES : PHONE_SIZES;
    const padding = {
        top: Math.max(insets.top, 4),
        right: Math.max(insets.right, LIVE_GAP),
        bottom: Math.max(insets.bottom, LIVE_GAP),
        left: Math.max(insets.left, LIVE_GAP),
    };
    const width = window.width - padding.left - padding.right;
    const reservedWidth = isPortrait ? 0 : sizes.railWidth + sizes.minFeedWidth + 2 * LIVE_GAP;
    const reservedHeight = isPortrait
        ? 3 * sizes.buttonHeight + MIN_PROMPT_HEIGHT + sizes.stripHeight + sizes.gridHeight + 4 * LIVE_GAP
        : sizes.buttonHeight + sizes.kpiRowHeight + sizes.gridHeight + 2 * LIVE_GAP;
    const maxCourtHeight = window.height - padding.top - padding.bottom - reservedHeight;
    const courtWidth = Math.floor(Math.min(width - reservedWidth, maxCourtHeight * COURT_ASPECT_RATIO));
    const gridWidth = Math.max(MIN_GRID_WIDTH, Math.round(width * GRID_WIDTH_RATIO));
    const isPromptShort = !isPortrait && maxCourtHeight - sizes.buttonHeight < MIN_PROMPT_HEIGHT;
    const feedWidth = width - sizes.railWidth - courtWidth - 2 * LIVE_GAP;
    const promptColumnCount = isPromptShort && feedWidth >= MIN_PROMPT_ROW_WIDTH ? 4 : 2;
    return { isPortrait, isTablet, padding, width, courtWidth, gridWidth, promptColumnCount, sizes };
}

export function useLiveLayout(): LiveLayout {
    return computeLiveLayout(useWindowDimensions(), useSafeAreaInsets());
}
