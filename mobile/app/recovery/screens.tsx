export const recoveryScreens = () => null;
