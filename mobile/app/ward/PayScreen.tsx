import { EmptyState, QueryView, Screen } from '@/components/common';
import { PayForm } from '@/components/payments/PayForm';
import { useLimits } from '@/hooks/limits/limits';
import { useOwnStanding } from '@/hooks/limits/ward';
import { useMerchants } from '@/hooks/payments/merchants';

export function PayScreen() {
  const { id, query: me } = useOwnStanding();
  const merchants = useMerchants();
  const limits = useLimits(id);
  return (
    <Screen queries={[me, merchants, limits]} balances={[me]}>
      <QueryView query={me}>
        {(student) => (
          <QueryView query={merchants}>
            {(list) =>
              list.length > 0 ? (
                <PayForm student={student} merchants={list} limits={limits.data} />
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
