import type { Me, Ward, Wristband } from '@school-wallet/contract';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import { queryKeys } from '@/api/query-keys';
import { wristbandCalls } from '@/api/wristbands';

/** Any of a guardian's band actions. The band it answers with is on screen at once. */
function useBandChange<Input>(wardId: string, change: (input: Input) => Promise<Wristband>) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: change,
    onSuccess: (wristband) =>
      queryClient.setQueryData<Ward[]>(queryKeys.wards, (wards) =>
        wards?.map((ward) => (ward.id === wardId ? { ...ward, wristband } : ward)),
      ),
  });
}

export const useActivateBand = (wardId: string) =>
  useBandChange(wardId, (band: { serial: string; pin: string }) => wristbandCalls.activate(wardId, band));

export const useBandAction = (wardId: string) =>
  useBandChange(wardId, (action: 'suspend' | 'resume' | 'lost' | 'found') => wristbandCalls[action](wardId));

export const useSetBandPin = (wardId: string) =>
  useBandChange(wardId, (pin: string) => wristbandCalls.setPin(wardId, pin));

export function useReportMissing(studentId: string) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => wristbandCalls.reportMissing(studentId),
    onSuccess: () =>
      queryClient.setQueryData<Me>(queryKeys.me, (me) =>
        me?.wristband ? { ...me, wristband: { ...me.wristband, reported_missing: true } } : me,
      ),
  });
}
