import { shortName } from '@school-wallet/contract';
import { QueryView, Screen } from '@/components/common';
import { HomeSection } from '@/components/home/HomeSection';
import { InvitationCard } from '@/components/home/InvitationCard';
import { Needs } from '@/components/home/Needs';
import { NoWards } from '@/components/home/NoWards';
import { OwnWalletCard } from '@/components/home/OwnWalletCard';
import { Bell } from '@/components/notification/Bell';
import { EarlierPaymentNotice } from '@/components/payments/EarlierPaymentNotice';
import { TopUpRows } from '@/components/topup/TopUpRows';
import { WardCard } from '@/components/ward/WardCard';
import { hueAt } from '@/constants/theme';
import { useMe, useWards } from '@/hooks/account/account';
import { useUndismissedTopUps } from '@/hooks/topup/topups';

export function GuardianHomeScreen() {
  const me = useMe();
  const wards = useWards();
  const topUps = useUndismissedTopUps();

  return (
    <Screen
      title={me.data ? `Hello, ${shortName(me.data.full_name, [])}` : 'Hello'}
      action={<Bell />}
      queries={[me, wards, topUps]}
      balances={[me, wards]}
    >
      <EarlierPaymentNotice listed={topUps.data} />
      <QueryView query={me}>
        {({ wallet, invitations }) => (
          <>
            <Needs wards={wards.data} />
            <OwnWalletCard wallet={wallet} />
            <TopUpRows query={topUps} />
            <HomeSection title="Your wards">
              {invitations?.map((invitation) => (
                <InvitationCard key={invitation.ward_id} invitation={invitation} />
              ))}
              <QueryView query={wards}>
                {(list) =>
                  list.length > 0 ? (
                    list.map((ward, index) => <WardCard key={ward.id} ward={ward} hue={hueAt(index)} />)
                  ) : (
                    <NoWards />
                  )
                }
              </QueryView>
            </HomeSection>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
