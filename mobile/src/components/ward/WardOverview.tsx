import { useNavigation } from '@react-navigation/native';
import type { Ward } from '@school-wallet/contract';
import { useState } from 'react';
import { DetailRow, Group, Screen, Section, Text } from '@/components/common';
import { QuickActions } from '@/components/home/QuickActions';
import { leadingDeclines, RecentDeclines, RecentTransactions } from '@/components/limits/Activity';
import { CanSpendCard } from '@/components/limits/CanSpendCard';
import { CategorySettings } from '@/components/limits/CategorySettings';
import { DeclineCard } from '@/components/limits/DeclineCard';
import { ExtraSheet } from '@/components/limits/ExtraSheet';
import { LimitsSection } from '@/components/limits/LimitsSection';
import { LowBalanceRow } from '@/components/limits/LowBalanceRow';
import { limitedPeriods } from '@/components/limits/wording';
import { SpendingReport } from '@/components/report/SpendingReport';
import { BandRow } from '@/components/wristband/BandBadge';
import { useWardName } from '@/hooks/account/wallets';
import type { Read } from '@/hooks/common/reads';
import { useServerNow } from '@/hooks/common/time';
import { useRecentTransactions } from '@/hooks/history/transactions';
import { useDeclines } from '@/hooks/limits/declines';
import { useExtras, useLimits } from '@/hooks/limits/limits';
import { useReport } from '@/hooks/limits/report';
import { useListsFollow } from '@/hooks/limits/ward';
import { describeLasting } from '@/services/needs';

export function WardOverview({ ward, query }: { ward: Ward; query: Read }) {
  const { navigate } = useNavigation();
  const { id: wardId, wallet, spending } = ward;
  const name = useWardName(ward);
  const recent = useRecentTransactions({ wallet: wallet.id });
  const declines = useDeclines(wardId);
  const extras = useExtras(wardId);
  const report = useReport(ward);
  const limits = useLimits(wardId);
  useListsFollow(ward);
  const leading = leadingDeclines(useServerNow(), ward.refusals_today);
  const [granting, setGranting] = useState(false);
  const extraAction = { label: 'Allow extra', icon: 'gift', onPress: () => setGranting(true) } as const;
  const openBand = () => navigate('Wristband', { wardId });

  return (
    <Screen queries={[query, recent, declines, extras, report.days, report.split, limits]} balances={[query]}>
      <CanSpendCard student={ward} lasting={describeLasting(ward)} />
      {leading.map((decline) => (
        <DeclineCard key={decline.matter_id} studentId={wardId} ward={ward} decline={decline} />
      ))}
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
      >
        <LowBalanceRow ward={ward} />
      </LimitsSection>
      <SpendingReport report={report} spending={spending} />
      <RecentTransactions
        title="Recent transactions"
        empty="No transactions yet."
        walletId={wallet.id}
        query={recent}
      />
      <RecentDeclines studentId={wardId} ward={ward} declines={declines.data} except={leading} />
      <CategorySettings ward={ward} query={limits} />
      <Section title="Wristband">
        <Group>
          <BandRow band={ward.wristband} onPress={openBand} />
        </Group>
      </Section>
      {/* What version 0.1.0 saved for offline use has no ID. */}
      {!!ward.account_id && (
        <Section title="Account">
          <Group>
            <DetailRow label="Account ID" value={ward.account_id} />
            <DetailRow label="School" value={ward.school.name} />
          </Group>
          <Text variant="small" color="muted">
            {name} logs in with this ID, and needs it to reset a forgotten password.
          </Text>
        </Section>
      )}
      {granting && <ExtraSheet ward={ward} onClose={() => setGranting(false)} />}
    </Screen>
  );
}
