import { useMutation, useMutationState, type MutationMeta } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Unanswered, type Replay } from '@/api/write-once';
import { useConnection } from '@/store/connection';
import { RETRY_MS } from './reads';

const WRITES = ['write'];
const DOUBLE_TAP_MS = 500;

/** Asks every few seconds and as soon as the connection returns. Answers a function that stops it. */
export function keepAsking(ask: () => unknown): () => void {
  const askIfOnline = () => useConnection.getState().online && ask();
  const timer = setInterval(askIfOnline, RETRY_MS);
  const unsubscribe = useConnection.subscribe((_now, before) => before.online || askIfOnline());
  return () => {
    clearInterval(timer);
    unsubscribe();
  };
}

export function useKeepAsking(isUnknown: boolean, ask: () => unknown): void {
  const askNow = useEffectEvent(ask);
  useEffect(() => (isUnknown ? keepAsking(() => askNow()) : undefined), [isUnknown]);
}

interface Callbacks {
  onSuccess?: () => void;
  onError?: (error: Error) => void;
}

interface Write<Answer, Input> {
  /** Must answer with the server's body as it came, because that is what settling a lost answer gives. */
  send: (input: Input) => Promise<Answer>;
  onSuccess?: (answer: Answer, input: Input) => void;
  onError?: Callbacks['onError'];
  meta?: MutationMeta;
}

interface Try<Input> {
  input: Input;
  callbacks?: Callbacks;
  replay?: Replay;
}

/**
 * useMutation for what a user changes on the server. It ignores a tap while it is sending. When the answer is lost it
 * goes on asking, and then ends as if the answer had come, so that no error stays over a change that was made.
 */
export function useWrite<Answer, Input = void>({ send, onSuccess, onError, meta }: Write<Answer, Input>) {
  // Refs, because state would change one render too late.
  const isSending = useRef(false);
  const latest = useRef<Try<Input>>(null);
  const { mutate, isPending, isSuccess, error, variables, reset } = useMutation({
    mutationKey: WRITES,
    meta,
    mutationFn: ({ input, replay }: Try<Input>) =>
      (replay ? (replay() as Promise<Answer>) : send(input)).finally(() => (isSending.current = false)),
    onSuccess: (answer, { input }) => onSuccess?.(answer, input),
    onError: (failure) => onError?.(failure),
  });

  function start(attempt: Try<Input>) {
    if (isSending.current) return;
    isSending.current = true;
    latest.current = attempt;
    mutate(attempt, attempt.callbacks);
  }

  const unanswered = error instanceof Unanswered ? error : undefined;
  useKeepAsking(unanswered !== undefined, async () => {
    const replay = await unanswered?.learn();
    if (replay && latest.current === variables) start({ ...variables, replay });
  });

  return {
    mutate: (input: Input, callbacks?: Callbacks) => start({ input, callbacks }),
    variables: variables?.input,
    isPending,
    isSuccess,
    error,
    reset,
  };
}

/**
 * True for the moment after a write in which a tap is the second half of a double tap. On a quick connection that
 * would land on what has taken the first control's place: Resume after Suspend, or the next request's Allow.
 */
export function useIsAfterWrite(): boolean {
  const starts = useMutationState({
    filters: { mutationKey: WRITES, status: 'success' },
    select: ({ state }) => state.submittedAt,
  });
  const lastStart = Math.max(0, ...starts);
  const [waitedOut, setWaitedOut] = useState(() => Date.now() - DOUBLE_TAP_MS);
  const isWaiting = lastStart > waitedOut;
  useEffect(() => {
    if (!isWaiting) return;
    const passed = Math.max(0, Date.now() - lastStart);
    const timer = setTimeout(() => setWaitedOut(lastStart), DOUBLE_TAP_MS - passed);
    return () => clearTimeout(timer);
  }, [isWaiting, lastStart]);
  return isWaiting;
}
