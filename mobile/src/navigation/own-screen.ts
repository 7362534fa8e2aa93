import { CommonActions, type NavigationAction } from '@react-navigation/native';

interface ScreenNavigation {
  dispatch(action: NavigationAction): void;
  getState(): { key: string } | undefined;
}

/** An untargeted action takes the top screen, which after a wait may be one that a notification opened. */
export function actOnOwnScreen(navigation: ScreenNavigation, action: NavigationAction): void {
  navigation.dispatch({ ...action, target: navigation.getState()?.key });
}

export const closeOwnScreen = (navigation: ScreenNavigation) =>
  actOnOwnScreen(navigation, CommonActions.goBack());
