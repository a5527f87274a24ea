import { fixedColors } from './colors';

export const APP_NAME = 'Quinteto';

/** Five dots: a goalkeeper behind a 1-2-1 formation, with the front one in the accent colour. */
export const BRAND_MARK = {
    viewBox: '0 0 100 100',
    dotRadius: 11.5,
    dots: [
        { x: 50, y: 12, color: fixedColors.accent },
        { x: 15, y: 36, color: fixedColors.onHeader },
        { x: 85, y: 36, color: fixedColors.onHeader },
        { x: 50, y: 56, color: fixedColors.onHeader },
        { x: 50, y: 88, color: fixedColors.onHeader },
    ],
};
