export const supportScreens = () => null;
