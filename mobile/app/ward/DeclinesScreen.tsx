import { EmptyState, PagedList } from '@/components/common';
import { DeclineCard } from '@/components/limits/DeclineCard';
import { useDeclines } from '@/hooks/limits/declines';
import { useIsToday, useListsFollow, useWard } from '@/hooks/limits/ward';
import type { ScreenProps } from '@/navigation/routes';

export function DeclinesScreen({ route }: ScreenProps<'Declines'>) {
  const { wardId } = route.params;
  const ward = useWard(wardId).data;
  const isToday = useIsToday(ward?.spending);
  useListsFollow(ward);
  return (
    <PagedList
      list={useDeclines(wardId)}
      renderItem={(decline) => (
        <DeclineCard studentId={wardId} ward={isToday ? ward : null} decline={decline} />
      )}
      empty={
        <EmptyState
          icon="check"
          title="Nothing has been declined"
          message="A refused purchase will be listed here with the reason."
        />
      }
    />
  );
}
