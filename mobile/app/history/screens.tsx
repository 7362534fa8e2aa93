export const historyScreens = () => null;
