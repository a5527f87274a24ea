export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const radius = { small: 8, control: 12, card: 16, pill: 999 } as const;

export const MIN_TARGET_SIZE = 44;
/** A device whose shorter side reaches this is a tablet. */
export const TABLET_MIN_SIZE = 600;

/** Keeps content at a readable width on a tablet. */
export const contentColumnStyle = { width: '100%', maxWidth: 680, alignSelf: 'center' } as const;
