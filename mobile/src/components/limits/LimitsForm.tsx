import { useNavigation } from '@react-navigation/native';
import {
  CURRENT_PERIOD_NAMES,
  firstName,
  formatMoney,
  overshadowedLimits,
  PERIOD_NAMES,
  PERIODS,
  spendingUnder,
  usualSpending,
  type Limits,
  type Period,
  type SpendEvent,
  type Ward,
} from '@school-wallet/contract';
import { useMemo } from 'react';
import { hasCode } from '@/api/errors';
import { AmountField, Button, ErrorNotice, IconButton, Notice, Text, WriteButton } from '@/components/common';
import { AS_TYPED } from '@/components/payment/wording';
import { useLeaveGuard } from '@/hooks/common/forms';
import { useServerNow } from '@/hooks/common/time';
import { useLimitsEditor } from '@/hooks/limits/editor';
import { useIsToday } from '@/hooks/limits/ward';
import { toast } from '@/services/toast';
import { confirm } from '@/store/dialog';
import { LimitsPreview } from './LimitsPreview';
import { LimitsOff } from './Periods';
import { listed, PERIOD_UNITS } from './wording';

export function LimitsForm({ ward, limits, events }: { ward: Ward; limits: Limits; events?: SpendEvent[] }) {
  const navigation = useNavigation();
  const name = firstName(ward.full_name);
  const now = useServerNow();
  const isToday = useIsToday(limits.spending);
  const { form, periods, changed, draft, parsed, readable, save, discard } = useLimitsEditor(ward.id, limits);
  const release = useLeaveGuard(changed.length > 0);
  const usual = useMemo(() => events && usualSpending(events, now), [events, now]);
  const preview = isToday ? spendingUnder(draft, limits.spending, ward.wallet, now) : undefined;
  const turnedOff = PERIODS.filter((period) => !periods.includes(period));

  function hintFor(period: Period) {
    const remaining = preview?.[period].remaining_minor ?? null;
    const habit = usual?.[period];
    return [
      remaining !== null && `Leaves ${formatMoney(remaining)} ${CURRENT_PERIOD_NAMES[period]}.`,
      habit && `Usually spends ${formatMoney(habit)} a ${PERIOD_UNITS[period]}.`,
    ]
      .filter(Boolean)
      .join(' ');
  }

  function warningFor(period: Period) {
    const limit = draft[period];
    const spent = preview?.[period].spent_minor ?? 0;
    const tighter = overshadowedLimits(draft).find((each) => each.period === period)?.tighter;
    if (limit === 0) return `Zero stops all of ${name}'s spending, meals too.`;
    if (limit !== null && limit < spent && preview?.[period].remaining_minor === 0)
      return `${name} has already spent ${formatMoney(spent)} ${CURRENT_PERIOD_NAMES[period]}, so nothing would be left.`;
    return tighter && `This is above the ${tighter} limit. The tighter one wins.`;
  }

  function leave() {
    release();
    navigation.goBack();
  }

  const submit = form.handleSubmit(async () => {
    if (save.isPending) return;
    if (changed.length === 0) return leave();
    const agreed =
      !changed.some((period) => draft[period] === 0) ||
      (await confirm({
        title: 'Stop all spending?',
        message: `With a limit of zero, ${name} cannot buy anything, not even meals. For no limit, leave the field empty.`,
        confirmLabel: 'Save zero limit',
        cancelLabel: 'Keep editing',
        destructive: true,
      }));
    if (!agreed) return;
    save.mutate(undefined, {
      onSuccess: () => {
        toast(`${name}'s limits are saved.`);
        leave();
      },
    });
  });

  if (periods.length === 0) return <LimitsOff student={ward} />;
  return (
    <>
      {periods.map((period) => (
        <AmountField
          key={period}
          control={form.control}
          name={period}
          label={`${PERIOD_NAMES[period]} limit`}
          placeholder="No limit"
          selectTextOnFocus
          returnKeyType="done"
          hint={hintFor(period)}
          warning={parsed[period].error?.issues[0]?.message ?? warningFor(period)}
          trailing={
            parsed[period].data !== null && (
              <IconButton
                icon="x"
                label={`Remove the ${period} limit`}
                onPress={() => form.setValue(period, '', AS_TYPED)}
              />
            )
          }
        />
      ))}
      {turnedOff.length > 0 && (
        <Text variant="small" color="muted">
          {ward.school.name} does not use {listed(turnedOff)} limits.
        </Text>
      )}
      {readable && <LimitsPreview name={name} draft={draft} spending={preview} events={events} />}
      {hasCode(save.error, 'stale_version') ? (
        <Notice
          tone="warning"
          title="Not saved: the limits changed while you were editing"
          message={`${save.error.message} What you typed is still here. Save again to use it.`}
        >
          <Button compact variant="neutral" label="Keep their limits" onPress={discard} />
        </Notice>
      ) : (
        <ErrorNotice error={save.error} />
      )}
      <WriteButton label="Save limits" loading={save.isPending} onPress={submit} />
    </>
  );
}
