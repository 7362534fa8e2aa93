import { WithFamily } from '@/components/home/WithFamily';
import { TopUpForm } from '@/components/topup/TopUpForm';
import type { ScreenProps } from '@/navigation/routes';

export function TopUpScreen({ route: { params } }: ScreenProps<'TopUp'>) {
  return (
    <WithFamily>
      {(me, wards) => (
        <TopUpForm
          me={me}
          wards={wards}
          walletId={params?.walletId ?? wards.find(({ id }) => id === params?.wardId)?.wallet.id}
          retryOf={params?.retryOf}
        />
      )}
    </WithFamily>
  );
}
