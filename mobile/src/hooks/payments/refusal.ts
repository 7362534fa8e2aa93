import { useState } from 'react';
import { ApiError } from '@/api/errors';
import { useCountdown } from '@/hooks/common/time';

/** For each refusal that the cache can speak to, whether it shows the cause now. */
type Causes = Partial<Record<ApiError['code'], boolean>>;

/**
 * Why a payment was refused, for as long as that is so. It goes when the form holds another `payment`, when its wait
 * is over, or when its cause has gone from the cache. The cause must first have been there, because the figures at
 * the time of a refusal are often older than the server's.
 */
export function useRefusal(payment: unknown[], causes: Causes) {
  const about = JSON.stringify(payment);
  const [refused, setRefused] = useState<{ error: Error; about: string; wasSeen?: true } | null>(null);
  const reason = refused?.error instanceof ApiError ? refused.error : undefined;
  const isSeen = reason && causes[reason.code];
  const hasWaited = useCountdown(reason?.retryAt) === 0 && reason?.retryAt !== undefined;

  if (refused && (refused.about !== about || hasWaited || (refused.wasSeen && !isSeen))) setRefused(null);
  else if (refused && isSeen && !refused.wasSeen) setRefused({ ...refused, wasSeen: true });

  return [refused?.error, (error: Error | null) => setRefused(error && { error, about })] as const;
}
