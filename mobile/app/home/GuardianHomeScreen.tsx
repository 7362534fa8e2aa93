import { useNavigation } from '@react-navigation/native';
import { firstName } from '@school-wallet/contract';
import { Card, EmptyState, QueryView, Screen, Section } from '@/components/common';
import { BalanceCard } from '@/components/home/BalanceCard';
import { QuickActions } from '@/components/home/QuickActions';
import { Bell } from '@/components/notification/Bell';
import { EarlierPaymentNotice } from '@/components/payment/EarlierPaymentNotice';
import { WardCard } from '@/components/ward/WardCard';
import { useMe, useWards } from '@/hooks/account/account';

export function GuardianHomeScreen() {
  const { navigate } = useNavigation();
  const me = useMe();
  const wards = useWards();

  return (
    <Screen
      title={me.data ? `Hello, ${firstName(me.data.full_name)}` : 'Hello'}
      action={<Bell />}
      queries={[me, wards]}
    >
      <EarlierPaymentNotice />
      <QueryView query={me}>
        {({ wallet }) => (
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
            <Section title="Your wards">
              <QueryView query={wards}>
                {(list) =>
                  list.length > 0 ? (
                    list.map((ward) => <WardCard key={ward.id} ward={ward} />)
                  ) : (
                    <Card>
                      <EmptyState
                        icon="users"
                        title="No wards linked yet. Ask your school to link your ward."
                      />
                    </Card>
                  )
                }
              </QueryView>
            </Section>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
