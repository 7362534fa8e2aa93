import { Screen } from '@/components/common';
import { WithWard } from '@/components/ward/WithWard';
import { BandActions } from '@/components/wristband/BandActions';
import { BandCard } from '@/components/wristband/BandCard';
import type { ScreenProps } from '@/navigation/routes';

export function WristbandScreen({ route: { params } }: ScreenProps<'Wristband'>) {
  return (
    <WithWard wardId={params.wardId} title={(name) => `${name}'s wristband`}>
      {(ward, query) => (
        <Screen queries={[query]}>
          <BandCard ward={ward} />
          <BandActions ward={ward} />
        </Screen>
      )}
    </WithWard>
  );
}
