import { createNavigationContainerRef } from '@react-navigation/native';
import type { StackParams } from './routes';

/** For code outside any screen, such as a tapped notification. */
export const navigationRef = createNavigationContainerRef<StackParams>();
