import { QueryView, Screen } from '@/components/common';
import { CategorySettings } from '@/components/limits/CategorySettings';
import { LimitsForm } from '@/components/limits/LimitsForm';
import { WithWard } from '@/components/ward/WithWard';
import { useLimits, useSpendEvents } from '@/hooks/limits/limits';
import type { ScreenProps } from '@/navigation/routes';

export function LimitsEditorScreen({ route }: ScreenProps<'LimitsEditor'>) {
  const { wardId } = route.params;
  const limits = useLimits(wardId);
  const events = useSpendEvents(wardId);
  return (
    <WithWard wardId={wardId} title={(name) => `${name}'s limits`}>
      {(ward, query) => (
        <Screen queries={[query, limits, events]}>
          <QueryView query={limits}>
            {(saved) => (
              <>
                <LimitsForm key={wardId} ward={ward} limits={saved} events={events.data} />
                <CategorySettings ward={ward} query={limits} />
              </>
            )}
          </QueryView>
        </Screen>
      )}
    </WithWard>
  );
}
