import { useNavigation } from '@react-navigation/native';
import { firstName } from '@school-wallet/contract';
import { QueryView, Screen, Section } from '@/components/common';
import { BalanceCard } from '@/components/home/BalanceCard';
import { InvitationCard } from '@/components/home/InvitationCard';
import { NoWards } from '@/components/home/NoWards';
import { QuickActions } from '@/components/home/QuickActions';
import { Bell } from '@/components/notification/Bell';
import { EarlierPaymentNotice } from '@/components/payments/EarlierPaymentNotice';
import { TopUpRows } from '@/components/topup/TopUpRows';
import { WardCard } from '@/components/ward/WardCard';
import { useMe, useWards } from '@/hooks/account/account';
import { useUndismissedTopUps } from '@/hooks/topup/topups';

export function GuardianHomeScreen() {
  const { navigate } = useNavigation();
  const me = useMe();
  const wards = useWards();
  const topUps = useUndismissedTopUps();

  return (
    <Screen
      title={me.data ? `Hello, ${firstName(me.data.full_name)}` : 'Hello'}
      action={<Bell />}
      queries={[me, wards, topUps]}
    >
      <EarlierPaymentNotice listed={topUps.data} />
      <QueryView query={me}>
        {({ wallet, invitations }) => (
          <>
            <BalanceCard label="Your wallet" wallet={wallet} />
            <QuickActions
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
            <TopUpRows query={topUps} />
            <Section title="Your wards">
              {invitations?.map((invitation) => (
                <InvitationCard key={invitation.ward_id} invitation={invitation} />
              ))}
              <QueryView query={wards}>
                {(list) =>
                  list.length > 0 ? list.map((ward) => <WardCard key={ward.id} ward={ward} />) : <NoWards />
                }
              </QueryView>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
