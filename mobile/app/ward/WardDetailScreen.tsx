import { WardOverview } from '@/components/ward/WardOverview';
import { WithWard } from '@/components/ward/WithWard';
import type { ScreenProps } from '@/navigation/routes';

export function WardDetailScreen({ route: { params } }: ScreenProps<'WardDetail'>) {
  return (
    <WithWard wardId={params.wardId}>
      {(ward, query) => <WardOverview key={ward.id} ward={ward} query={query} />}
    </WithWard>
  );
}
