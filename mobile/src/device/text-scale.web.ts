const DEFAULT_ROOT_PX = 16;

/** react-native-web sets sizes in pixels, which would ignore the browser's text size setting. */
export const TEXT_SCALE = parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_ROOT_PX;
