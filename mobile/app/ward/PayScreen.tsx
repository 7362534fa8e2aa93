import { EmptyState, QueryView, Screen } from '@/components/common';
import { PayForm } from '@/components/payments/PayForm';
import { useDeclines } from '@/hooks/limits/declines';
import { useBlockedCategories } from '@/hooks/limits/limits';
import { useOwnStanding } from '@/hooks/limits/ward';
import { useMerchants } from '@/hooks/payments/merchants';

export function PayScreen() {
  const { id, query: me } = useOwnStanding();
  const merchants = useMerchants();
  const blocked = useBlockedCategories(id);
  const declines = useDeclines(id);
  return (
    <Screen queries={[me, merchants, blocked, declines]}>
      <QueryView query={me}>
        {(student) => (
          <QueryView query={merchants}>
            {(list) =>
              list.length > 0 ? (
                <PayForm student={student} merchants={list} blocked={blocked.data} declines={declines.data} />
              ) : (
                <EmptyState
                  icon="shopping-bag"
                  title="Nobody to pay yet"
                  message="Your school has not approved any merchants."
                />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
