export const SCREEN_MARGIN = 16;

/** The gap between the two teams' columns. */
export const COLUMN_GAP = 12;

/** Content is centred at this width on tablets, margins included. */
export const MAX_CONTENT_WIDTH = 640;

export const MIN_TOUCH_SIZE = 44;

/** The minimum height of steppers, segments and number fields. */
export const CONTROL_HEIGHT = 46;

export const BUTTON_HEIGHT = 56;

export const RADII = { control: 14, button: 18, card: 20, panel: 28, pill: 999 };

export const CONTENT_COLUMN = {
  width: '100%',
  maxWidth: MAX_CONTENT_WIDTH,
  alignSelf: 'center',
  paddingHorizontal: SCREEN_MARGIN,
} as const;
