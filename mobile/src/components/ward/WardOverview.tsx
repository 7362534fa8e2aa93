import { useNavigation } from '@react-navigation/native';
import type { Ward } from '@school-wallet/contract';
import { useState } from 'react';
import { Group, Screen, Section } from '@/components/common';
import { QuickActions } from '@/components/home/QuickActions';
import { leadingDecline, RecentDeclines, RecentTransactions } from '@/components/limits/Activity';
import { BlockedCategories } from '@/components/limits/BlockedCategories';
import { CanSpendCard } from '@/components/limits/CanSpendCard';
import { DeclineCard } from '@/components/limits/DeclineCard';
import { ExtraSheet } from '@/components/limits/ExtraSheet';
import { LimitsSection } from '@/components/limits/LimitsSection';
import { SpendingChart } from '@/components/limits/SpendingChart';
import { limitedPeriods } from '@/components/limits/wording';
import { BandRow } from '@/components/wristband/BandBadge';
import type { Read } from '@/hooks/common/reads';
import { useServerNow } from '@/hooks/common/time';
import { useRecentTransactions } from '@/hooks/history/transactions';
import { useDeclines } from '@/hooks/limits/declines';
import { useBlockedCategories, useExtras, useSpendDays } from '@/hooks/limits/limits';

export function WardOverview({ ward, query }: { ward: Ward; query: Read }) {
  const { navigate } = useNavigation();
  const { id: wardId, wallet, spending } = ward;
  const recent = useRecentTransactions({ wallet: wallet.id });
  const declines = useDeclines(wardId);
  const extras = useExtras(wardId);
  const days = useSpendDays(wardId);
  const blocked = useBlockedCategories(wardId);
  const leading = leadingDecline(useServerNow(), declines.data, recent.data);
  const [granting, setGranting] = useState(false);
  const extraAction = { label: 'Allow extra', icon: 'gift', onPress: () => setGranting(true) } as const;
  const openBand = () => navigate('Wristband', { wardId });

  return (
    <Screen queries={[query, recent, declines, extras, days, blocked]}>
      <CanSpendCard student={ward} />
      {leading && <DeclineCard key={leading.id} studentId={wardId} ward={ward} decline={leading} />}
      <QuickActions
        actions={[
          { label: 'Top up', icon: 'plus', onPress: () => navigate('TopUp', { walletId: wallet.id }) },
          { label: 'Send', icon: 'send', onPress: () => navigate('Send', { wardId }) },
          ...(limitedPeriods(spending).length > 0 ? [extraAction] : []),
          { label: 'Wristband', icon: 'watch', onPress: openBand },
        ]}
      />
      <LimitsSection
        title="Limits"
        action={{ label: 'Edit limits', onPress: () => navigate('LimitsEditor', { wardId }) }}
        student={ward}
        extras={extras.data}
      />
      <Section title="Spending">
        <SpendingChart spending={spending} days={days} />
      </Section>
      <RecentTransactions
        title="Recent transactions"
        empty="No transactions yet."
        walletId={wallet.id}
        query={recent}
      />
      <RecentDeclines studentId={wardId} ward={ward} declines={declines.data} except={leading} />
      <BlockedCategories ward={ward} query={blocked} />
      <Section title="Wristband">
        <Group>
          <BandRow band={ward.wristband} onPress={openBand} />
        </Group>
      </Section>
      {granting && <ExtraSheet ward={ward} onClose={() => setGranting(false)} />}
    </Screen>
  );
}
