export const GAP = 12;
export const CARD_PADDING = 16;
export const RADII = { card: 28, control: 24, day: 16 };
export const CONTROL_HEIGHT = 48;
export const MIN_TARGET_SIZE = 44;
export const MAX_CONTENT_WIDTH = 640;
export const MOTION_DURATION_MS = 180;

/** The centred column that holds a screen's content, with the page margin. */
export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: GAP,
} as const;

/** Bottom padding of scrolling content, so that its end can be scrolled clear of a toast. */
export const TOAST_CLEARANCE = 76;
