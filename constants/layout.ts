export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 };

export const RADII = { chip: 12, field: 14, row: 18, key: 22, card: 24, dialog: 28, full: 999 };

export const TOUCH_TARGET_SIZE = 48;
export const FIELD_HEIGHT = 56;
export const APP_BAR_HEIGHT = 56;
export const TAB_BAR_HEIGHT = 64;
export const FAB_SIZE = 60;
export const MAX_CONTENT_WIDTH = 640;

/** The bottom padding that lets a list's last row scroll clear of the + button. */
export const FAB_CLEARANCE = FAB_SIZE + SPACING.xxl;

export const PILL_SLIDE_DURATION_MS = 250;
