import { firstName } from '@school-wallet/contract';
import { QueryView, Screen } from '@/components/common';
import { BalanceCard } from '@/components/home/BalanceCard';
import { Bell } from '@/components/notification/Bell';
import { EarlierPaymentNotice } from '@/components/payment/EarlierPaymentNotice';
import { useMe } from '@/hooks/account/account';

export function StudentHomeScreen() {
  const me = useMe();
  return (
    <Screen
      title={me.data ? `Hello, ${firstName(me.data.full_name)}` : 'Hello'}
      action={<Bell />}
      queries={[me]}
    >
      <EarlierPaymentNotice />
      <QueryView query={me}>{({ wallet }) => <BalanceCard label="Your balance" wallet={wallet} />}</QueryView>
    </Screen>
  );
}
