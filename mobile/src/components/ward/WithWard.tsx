import { useNavigation } from '@react-navigation/native';
import type { Ward } from '@school-wallet/contract';
import { useLayoutEffect, type ReactNode } from 'react';
import { EmptyState, QueryView, Screen } from '@/components/common';
import { useKnownWallets } from '@/hooks/account/wallets';
import type { Read } from '@/hooks/common/reads';
import { useWard } from '@/hooks/limits/ward';

interface Props {
  wardId: string;
  /** Makes the navigation bar's title from the ward's short name. Without it, the title is their whole name. */
  title?: (name: string) => string;
  /** Draws the Screen, which should count `query` among its reads. */
  children: (ward: Ward, query: Read) => ReactNode;
}

/** A guardian's screen about one ward. */
export function WithWard({ wardId, title, children }: Props) {
  const navigation = useNavigation();
  const query = useWard(wardId);
  const named = useKnownWallets().all.find((each) => each.wardId === wardId);
  const heading = named && (title?.(named.shortName) ?? named.name);
  useLayoutEffect(() => {
    if (heading) navigation.setOptions({ title: heading });
  }, [navigation, heading]);

  if (query.data) return children(query.data, query);
  return (
    <Screen queries={[query]}>
      <QueryView query={query}>
        {() => (
          <EmptyState
            icon="user-x"
            title="This ward is not linked to you"
            message="Ask the school if that is a mistake."
          />
        )}
      </QueryView>
    </Screen>
  );
}
