import { EmptyState, PagedList } from '@/components/common';
import { ChangeCard } from '@/components/limits/ChangeCard';
import { useLimitHistory } from '@/hooks/limits/limits';
import type { ScreenProps } from '@/navigation/routes';

export function LimitHistoryScreen({ route: { params } }: ScreenProps<'LimitHistory'>) {
  return (
    <PagedList
      list={useLimitHistory(params.wardId)}
      renderItem={(change) => <ChangeCard change={change} />}
      empty={
        <EmptyState
          icon="sliders"
          title="No changes yet"
          message="Every change to a limit, a category, an extra or an approval will be listed here."
        />
      }
    />
  );
}
