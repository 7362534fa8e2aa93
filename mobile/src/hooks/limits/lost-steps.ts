// A step in a matter whose reply is lost. Home may remove its card meanwhile, and another guardian may move the matter
// on. So it is followed up apart from any screen, and what is reported is the matter as it then stands.
import { createTurns, type Decline } from '@school-wallet/contract';
import { Credentials } from '@/api/credentials';
import { ApiError } from '@/api/errors';
import { limitCalls } from '@/api/limits';
import { Unanswered } from '@/api/write-once';
import { keepAsking } from '@/hooks/common/writes';

interface Step<Answer> {
  studentId: string;
  matterId: string;
  send: () => Promise<Answer>;
  onLearnt: (now: Decline, wasDone: boolean) => void;
}

const lostSteps = new Map<string, { session: Credentials | null; lost: Unanswered }>();

function lostStepIn(matterId: string): Unanswered | undefined {
  const entry = lostSteps.get(matterId);
  return entry?.session === Credentials.current ? entry.lost : undefined;
}

/** Undefined while the server cannot be asked. */
async function settle({ learn }: Unanswered): Promise<{ wasDone: boolean } | undefined> {
  return (await learn())?.().then(
    () => ({ wasDone: true }),
    () => ({ wasDone: false }),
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
    if (now) onLearnt(now, outcome.wasDone);
  });
}

/** The same error, but not one that `useWrite` would follow up too. */
const plain = ({ code, message }: Unanswered) => new ApiError(code, message);

/** An earlier lost step is settled first, so this one gets an answer of its own. A repeat does no harm. */
async function sendAfresh<Answer>(step: Step<Answer>): Promise<Answer> {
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

const inTurn = createTurns();

/** Steps take turns, because one that is still on its way may yet be lost. */
export function takeStep<Answer>(step: Step<Answer>): Promise<Answer> {
  const session = Credentials.current;
  return inTurn(() => {
    session?.assertCurrent();
    return sendAfresh(step);
  });
}
