import { useNavigation } from '@react-navigation/native';
import type { Wallet } from '@school-wallet/contract';
import { BalanceCard } from './BalanceCard';
import { QuickActions } from './QuickActions';

export function OwnWalletCard({ wallet }: { wallet: Wallet }) {
  const { navigate } = useNavigation();
  return (
    <BalanceCard compact label="Your wallet" wallet={wallet}>
      <QuickActions
        onCard
        actions={[
          { label: 'Top up', icon: 'plus', onPress: () => navigate('TopUp') },
          { label: 'Send', icon: 'send', onPress: () => navigate('Send') },
          { label: 'History', icon: 'clock', onPress: () => navigate('Tabs', { screen: 'History' }) },
          {
            label: 'Support',
            icon: 'message-circle',
            onPress: () => navigate('Tabs', { screen: 'Support' }),
          },
        ]}
      />
    </BalanceCard>
  );
}
