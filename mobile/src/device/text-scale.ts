/** What font sizes are multiplied by. A phone applies the user's text size by itself. */
export const TEXT_SCALE: number = 1;
