import {
  forEachPeriod,
  limitApi,
  limitInForce,
  PERIODS,
  toDecimal,
  withExtrasKept,
  type DraftLimits,
  type Limits,
} from '@school-wallet/contract';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { hasCode } from '@/api/errors';
import { limitCalls } from '@/api/limits';
import { queryKeys } from '@/api/query-keys';
import { typedAmount, useZodForm } from '@/hooks/common/forms';
import { useWrite } from '@/hooks/common/writes';

/** Empty is no limit of the guardians' own, which is not the same as zero. */
const typedLimit = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(typedAmount.nullable());
const schema = z.object(forEachPeriod(() => typedLimit));

const asTyped = (minor: number | null) => (minor === null ? '' : toDecimal(minor));
const savedIn = (limits: Limits): DraftLimits => forEachPeriod((period) => limits[`${period}_minor`]);

/** A draft of a ward's limits. Fields left alone follow the server; typed ones are never overwritten. */
export function useLimitsEditor(wardId: string, limits: Limits) {
  const queryClient = useQueryClient();
  const saved = useMemo(() => savedIn(limits), [limits]);
  const typedSaved = forEachPeriod((period) => asTyped(saved[period]));
  const form = useZodForm(schema, typedSaved);
  const typed = useWatch({ control: form.control });

  const periods = PERIODS.filter((period) => limits.spending[period].allowed);
  const parsed = forEachPeriod((period) => typedLimit.safeParse(typed[period]));
  const changed = periods.filter((period) => parsed[period].data !== saved[period]);
  const readable = periods.every((period) => parsed[period].success);
  const draft = forEachPeriod((period) => (periods.includes(period) ? (parsed[period].data ?? null) : null));
  const inForce = forEachPeriod((period) => {
    const { allowed, default_minor } = limits.spending[period];
    return limitInForce({ allowed, limitMinor: draft[period], defaultMinor: default_minor });
  });
  const spendingKept = withExtrasKept(limits.spending, draft, changed);

  const shown = useRef(saved);
  useEffect(() => {
    for (const period of PERIODS) {
      const untouched = typedLimit.safeParse(form.getValues(period)).data === shown.current[period];
      const moved = saved[period] !== shown.current[period];
      if (!limits.spending[period].allowed || (untouched && moved))
        form.setValue(period, asTyped(saved[period]));
    }
    shown.current = saved;
  }, [form, limits, saved]);

  // The version stays the one that typing began on, so a change that arrives meanwhile is not silently undone.
  // A change that left the amounts alone, such as a category's on this same screen, cannot be undone by a save.
  const [base, setBase] = useState(limits);
  const amountsMoved = PERIODS.some((period) => base[`${period}_minor`] !== saved[period]);
  if (base.version < limits.version && (changed.length === 0 || !amountsMoved)) setBase(limits);

  const save = useWrite({
    send: () =>
      limitCalls.save(wardId, {
        ...Object.fromEntries(changed.map((period) => [`${period}_minor`, draft[period]])),
        version: base.version,
      }),
    onSuccess: (current) => queryClient.setQueryData(queryKeys.limits(wardId), current),
    onError: (error) => {
      if (!hasCode(error, 'stale_version')) return;
      const current = limitApi.get.response.parse(error.details.current);
      queryClient.setQueryData(queryKeys.limits(wardId), current);
      setBase(current);
    },
  });

  function discard() {
    form.reset(typedSaved);
    save.reset();
  }

  return { form, periods, changed, draft, inForce, spendingKept, parsed, readable, save, discard };
}

export type LimitsEditor = ReturnType<typeof useLimitsEditor>;
