import type { Me, Ward } from '@school-wallet/contract';
import type { ReactNode } from 'react';
import { QueryView, Screen } from '@/components/common';
import { useMe, useWards } from '@/hooks/account/account';

/** A guardian's screen that needs their own wallet and their wards' before it can be drawn. */
export function WithFamily({ children }: { children: (me: Me, wards: Ward[]) => ReactNode }) {
  const me = useMe();
  const wards = useWards();
  return (
    <Screen queries={[me, wards]}>
      <QueryView query={me}>
        {(user) => <QueryView query={wards}>{(list) => children(user, list)}</QueryView>}
      </QueryView>
    </Screen>
  );
}
