import { accountCalls } from '@/api/account';
import { queryKeys } from '@/api/query-keys';
import { useLiveRead } from '@/hooks/common/reads';
import { useWrite } from '@/hooks/common/writes';
import { useIsGuardian } from '@/store/session';

export const useMe = () => useLiveRead({ queryKey: queryKeys.me, queryFn: accountCalls.me });

/** Never asks for a student, who has none. */
export const useWards = () =>
  useLiveRead({ queryKey: queryKeys.wards, queryFn: accountCalls.wards, enabled: useIsGuardian() });

export const useAnswerInvitation = (wardId: string) =>
  useWrite({ send: (accept: boolean) => accountCalls.answerInvitation(wardId, accept) });
