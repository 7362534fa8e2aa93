import { WardOverview } from '@/components/ward/WardOverview';
import { WithWard } from '@/components/ward/WithWard';
import type { ScreenProps } from '@/navigation/routes';

export function WardDetailScreen({ route: { params } }: ScreenProps<'WardDetail'>) {
  return (
    <WithWard wardId={params.wardId} title={(ward) => ward.full_name}>
      {(ward, query) => <WardOverview key={ward.id} ward={ward} query={query} />}
    </WithWard>
  );
}
