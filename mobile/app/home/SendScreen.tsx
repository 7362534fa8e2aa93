import { NoWards } from '@/components/home/NoWards';
import { WithFamily } from '@/components/home/WithFamily';
import { SendForm } from '@/components/payments/SendForm';
import type { ScreenProps } from '@/navigation/routes';

export function SendScreen({ route: { params } }: ScreenProps<'Send'>) {
  return (
    <WithFamily>
      {(me, wards) =>
        wards.length > 0 ? <SendForm me={me} wards={wards} wardId={params?.wardId} /> : <NoWards />
      }
    </WithFamily>
  );
}
