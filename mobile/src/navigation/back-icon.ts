import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

/** A phone draws its own. */
export const BACK_ICON: NativeStackNavigationOptions['headerBackIcon'] = undefined;
