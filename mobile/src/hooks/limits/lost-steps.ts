// A step in a matter whose reply is lost. Home may remove its card meanwhile, and another guardian may move the matter
// on. So it is followed up apart from any screen, and what is reported is the matter as it then stands.
import type { Decline } from '@school-wallet/contract';
import { Credentials } from '@/api/credentials';
import { ApiError } from '@/api/errors';
import { limitCalls } from '@/api/limits';
import { Unanswered } from '@/api/write-once';
import { keepAsking } from '@/hooks/common/writes';

interface Step<Answer> {
  studentId: string;
  matterId: string;
  send: () => Promise<Answer>;
  /** `failure` is why the step did nothing, if it did. */
  onLearnt: (now: Decline, failure?: Error) => void;
}

const lostSteps = new Map<string, { session: Credentials | null; lost: Unanswered }>();

function lostStepIn(matterId: string): Unanswered | undefined {
  const entry = lostSteps.get(matterId);
  return entry?.session === Credentials.current ? entry.lost : undefined;
}

/** Undefined while the server cannot be asked. */
async function settle({ learn }: Unanswered): Promise<{ failure?: Error } | undefined> {
  return (await learn())?.().then(
    () => ({}),
    (failure: Error) => ({ failure }),
  );
}

function followUp(lost: Unanswered, { studentId, matterId, onLearnt }: Step<unknown>): void {
  lostSteps.set(matterId, { session: Credentials.current, lost });
  const stop = keepAsking(async () => {
    if (lostStepIn(matterId) !== lost) return stop();
    const outcome = await settle(lost);
    const matters = outcome && (await limitCalls.declines(studentId).catch(() => undefined));
    if (!matters || lostStepIn(matterId) !== lost) return;
    lostSteps.delete(matterId);
    const now = matters.items.find(({ matter_id }) => matter_id === matterId);
    if (now) onLearnt(now, outcome.failure);
  });
}

/** The same error, but not one that `useWrite` would follow up too. */
const plain = ({ code, message }: Unanswered) => new ApiError(code, message);

/** An earlier lost step is settled first, so this one gets an answer of its own. A repeat does no harm. */
export async function takeStep<Answer>(step: Step<Answer>): Promise<Answer> {
  const earlier = lostStepIn(step.matterId);
  if (earlier && !(await settle(earlier))) throw plain(earlier);
  lostSteps.delete(step.matterId);
  try {
    return await step.send();
  } catch (error) {
    if (!(error instanceof Unanswered)) throw error;
    followUp(error, step);
    throw plain(error);
  }
}
