import { useNavigation } from '@react-navigation/native';
import { CATEGORY_NAMES, nameOf, shortName } from '@school-wallet/contract';
import { Button, Notice, QueryView, Screen } from '@/components/common';
import { leadingDeclines, RecentDeclines, RecentTransactions } from '@/components/limits/Activity';
import { CanSpendCard } from '@/components/limits/CanSpendCard';
import { DeclineCard } from '@/components/limits/DeclineCard';
import { LimitsSection } from '@/components/limits/LimitsSection';
import { listed } from '@/components/limits/wording';
import { Bell } from '@/components/notification/Bell';
import { EarlierPaymentNotice } from '@/components/payments/EarlierPaymentNotice';
import { OwnBand } from '@/components/wristband/OwnBand';
import { useServerNow } from '@/hooks/common/time';
import { useRecentTransactions } from '@/hooks/history/transactions';
import { useDeclines } from '@/hooks/limits/declines';
import { useBlockedCategories, useExtras } from '@/hooks/limits/limits';
import { useOwnStanding } from '@/hooks/limits/ward';

export function StudentHomeScreen() {
  const { navigate } = useNavigation();
  const { id, query: me } = useOwnStanding();
  const recent = useRecentTransactions({ type: 'purchase' });
  const declines = useDeclines(id);
  const extras = useExtras(id);
  const blocked = useBlockedCategories(id);
  const leading = leadingDeclines(useServerNow(), me.data?.refusals_today);
  const blockedNames = blocked.data?.map((category) => nameOf(category, CATEGORY_NAMES)) ?? [];

  return (
    <Screen
      title={me.data ? `Hello, ${shortName(me.data.full_name, [])}` : 'Hello'}
      action={<Bell />}
      queries={[me, recent, declines, extras, blocked]}
      balances={[me]}
    >
      <EarlierPaymentNotice />
      <QueryView query={me}>
        {(student) => (
          <>
            <CanSpendCard student={student} />
            {leading.map((decline) => (
              <DeclineCard key={decline.matter_id} studentId={id} decline={decline} standing={student} />
            ))}
            <Button label="Pay" icon="shopping-bag" onPress={() => navigate('Pay')} />
            {blockedNames.length > 0 && (
              <Notice
                tone="neutral"
                icon="slash"
                message={`Blocked by a guardian: ${listed(blockedNames)}.`}
              />
            )}
            <LimitsSection title="Your limits" student={student} extras={extras.data} />
            <RecentTransactions
              title="Recent payments"
              empty="No payments yet."
              walletId={student.wallet.id}
              query={recent}
            />
            <RecentDeclines studentId={id} declines={declines.data} except={leading} />
            <OwnBand key={student.wristband?.serial} student={student} />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
