/** In a TV's width of 960 dp, four cards and the edge of a fifth fit beside the rail. */
export const CARD_WIDTH = 170;
export const CARD_HEIGHT = 176;
export const CARD_GAP = 10;
export const CAMERA_CARD_WIDTH = 281;
