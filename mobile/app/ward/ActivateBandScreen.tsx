import { Screen } from '@/components/common';
import { WithWard } from '@/components/ward/WithWard';
import { ActivateForm } from '@/components/wristband/ActivateForm';
import type { ScreenProps } from '@/navigation/routes';

export function ActivateBandScreen({ route: { params } }: ScreenProps<'ActivateBand'>) {
  return (
    <WithWard wardId={params.wardId} title={(name) => `New band for ${name}`}>
      {(ward, query) => (
        <Screen queries={[query]}>
          <ActivateForm ward={ward} />
        </Screen>
      )}
    </WithWard>
  );
}
