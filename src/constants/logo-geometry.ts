/** The logo in a square view box: a speech bubble with three bars. */
export const LOGO_VIEW_BOX_SIZE = 72;
export const LOGO_BUBBLE_PATH = 'M36 0a36 36 0 0 1 0 72H7a7 7 0 0 1-7-7V36A36 36 0 0 1 36 0z';
export const LOGO_BARS_PATH = 'M22 31v10M36 21v30M50 28v16';
export const LOGO_BAR_WIDTH = 8;
