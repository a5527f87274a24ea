const NAVY = '#0B1F3A';
const DARK_NAVY = '#0A1628';
const OFF_WHITE = '#F4F1EA';
const WHITE = '#FFFFFF';

/** Colours that are the same in both themes. */
export const fixedColors = {
    accent: '#F5A623',
    onAccent: DARK_NAVY,
    onHeader: OFF_WHITE,
    onHeaderMuted: '#9FB3C8',
    headerControl: '#1E3A5F',
    /** Text on an action, result or court colour. */
    onColor: WHITE,
    backdrop: 'rgba(4, 10, 20, 0.6)',
    cardShadow: 'rgba(11, 31, 58, 0.08)',
};

export const lightColors = {
    ...fixedColors,
    header: NAVY,
    background: '#F3F5F8',
    surface: WHITE,
    /** The fill of a track, a tag or an unselected control. */
    control: '#E6EBF2',
    text: NAVY,
    muted: '#52667D',
    outline: '#E3E8EF',
    inputOutline: '#8294A9',
    primary: '#1D5FA8',
    onPrimary: WHITE,
    positive: '#15803D',
    positiveContainer: '#DCFCE7',
    negative: '#C62828',
    negativeContainer: '#FEE9E9',
    warning: '#92400E',
    warningContainer: '#FEF3C7',
    badge: NAVY,
};

export type AppColors = typeof lightColors;
export type ColorRole = keyof AppColors;

export const darkColors: AppColors = {
    ...fixedColors,
    header: '#10284A',
    background: DARK_NAVY,
    surface: '#13243F',
    control: '#223858',
    text: OFF_WHITE,
    muted: '#9FB3C8',
    outline: '#223858',
    inputOutline: '#5F7897',
    primary: '#6FB1F5',
    onPrimary: DARK_NAVY,
    positive: '#4ADE80',
    positiveContainer: '#123D2E',
    negative: '#F87171',
    negativeContainer: '#40202B',
    warning: '#FFD166',
    warningContainer: '#3D3016',
    badge: '#27446E',
};

/** Live logging is dark in both themes. */
export const liveColors = {
    ...darkColors,
    surface: '#0F1F38',
    control: '#172B4A',
    raisedControl: '#29446B',
    outline: '#1B3152',
};

export const courtColors = {
    floor: '#1D5FA8',
    area: '#17508F',
    line: 'rgba(255, 255, 255, 0.8)',
    faintLine: 'rgba(255, 255, 255, 0.45)',
    markerHalo: 'rgba(245, 166, 35, 0.35)',
};

export const heatmapColors = {
    floor: '#132F55',
    /** Low to high. */
    levels: [
        { fill: '#24507F', text: WHITE },
        { fill: '#3B73A6', text: WHITE },
        { fill: '#E39420', text: DARK_NAVY },
        { fill: '#FFD166', text: DARK_NAVY },
    ],
};

/** intensity runs from 0 to 1. Each level covers an equal part of that range. */
export function getHeatmapLevel(intensity: number): { fill: string; text: string } {
    const { levels } = heatmapColors;
    return levels[Math.max(0, Math.ceil(intensity * levels.length) - 1)];
}

/** fill takes white text, and is the icon colour on a light surface. tint is the icon colour on a dark surface. */
export const actionColors = {
    green: { fill: '#15803D', tint: '#4ADE80' },
    blue: { fill: '#2563EB', tint: '#93C5FD' },
    teal: { fill: '#0F766E', tint: '#5EEAD4' },
    red: { fill: '#B4232A', tint: '#F87171' },
    orange: { fill: '#B45309', tint: '#FDBA74' },
    yellow: { fill: '#A16207', tint: '#FACC15' },
    slate: { fill: '#3D5A80', tint: '#B6C8DC' },
};

export const resultColors = { win: '#15803D', draw: '#52667D', loss: '#C62828' };
