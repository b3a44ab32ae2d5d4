export const MINUTE_HEIGHT = 72 / 60;
export const LABEL_GUTTER_WIDTH = 52;
/** Keeps the first hour's label, which is centered on its line, inside the scrolled content. */
export const TIMELINE_TOP_PADDING = 12;
/** Blocks and grid cells have fixed sizes, so their text cannot grow without limit. */
export const GRID_MAX_FONT_SCALE = 1.15;
