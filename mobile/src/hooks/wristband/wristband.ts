import type { Me, Ward, Wristband } from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { wristbandCalls, type BandAction } from '@/api/wristbands';
import { useWrite } from '@/hooks/common/writes';

/** Any of a guardian's band actions. The band it answers with is on screen at once. */
function useBandChange<Input>(wardId: string, change: (input: Input) => Promise<Wristband>) {
  const queryClient = useQueryClient();
  return useWrite({
    send: change,
    onSuccess: (wristband) =>
      queryClient.setQueryData<Ward[]>(queryKeys.wards, (wards) =>
        wards?.map((ward) => (ward.id === wardId ? { ...ward, wristband } : ward)),
      ),
  });
}

export const useActivateBand = (wardId: string) =>
  useBandChange(wardId, (band: { serial: string; pin: string; replaces: string | null }) =>
    wristbandCalls.activate(wardId, band),
  );

export const useBandAction = (wardId: string) =>
  useBandChange(wardId, ({ action, serial }: { action: BandAction; serial: string }) =>
    wristbandCalls.act(wardId, action, serial),
  );

export const useSetBandPin = (wardId: string) =>
  useBandChange(wardId, (band: { serial: string; pin: string }) => wristbandCalls.setPin(wardId, band));

export function useReportMissing(studentId: string) {
  const queryClient = useQueryClient();
  return useWrite({
    send: () => wristbandCalls.reportMissing(studentId),
    onSuccess: () =>
      queryClient.setQueryData<Me>(queryKeys.me, (me) =>
        me?.wristband ? { ...me, wristband: { ...me.wristband, reported_missing: true } } : me,
      ),
  });
}
