import { Stack } from '@/navigation/routes';
import { ReceiptScreen } from './ReceiptScreen';

export const historyScreens = () => (
  <Stack.Screen name="Receipt" component={ReceiptScreen} options={{ title: 'Receipt' }} />
);
