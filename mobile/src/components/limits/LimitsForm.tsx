import { useNavigation } from '@react-navigation/native';
import {
  overshadowedLimits,
  PERIODS,
  spendingUnder,
  usualSpending,
  type Limits,
  type SpendEvent,
  type Ward,
} from '@school-wallet/contract';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { hasCode } from '@/api/errors';
import { Button, ErrorNotice, Group, Notice, Text, WriteButton } from '@/components/common';
import { space } from '@/constants/theme';
import { useWardName } from '@/hooks/account/wallets';
import { unlessEdited, useLeaveGuard } from '@/hooks/common/forms';
import { useServerNow } from '@/hooks/common/time';
import { useLimitsEditor } from '@/hooks/limits/editor';
import { useIsToday } from '@/hooks/limits/ward';
import { closeOwnScreen } from '@/navigation/own-screen';
import { toast } from '@/store/toast';
import { LimitField } from './LimitField';
import { LimitsPreview } from './LimitsPreview';
import { LimitsOff } from './Periods';
import { confirmDraft } from './save-questions';
import { listed } from './wording';

export function LimitsForm({ ward, limits, events }: { ward: Ward; limits: Limits; events?: SpendEvent[] }) {
  const navigation = useNavigation();
  const name = useWardName(ward);
  const now = useServerNow();
  const isToday = useIsToday(limits.spending);
  const editor = useLimitsEditor(ward.id, limits);
  const { form, periods, changed, draft, inForce, spendingKept, readable, save, discard } = editor;
  const release = useLeaveGuard(changed.length > 0);
  const usual = useMemo(() => events && usualSpending(events, now), [events, now]);
  const preview = isToday ? spendingUnder(draft, spendingKept, ward.wallet, now) : undefined;
  const overshadowed = overshadowedLimits(inForce);
  const turnedOff = PERIODS.filter((period) => !periods.includes(period));

  function leave() {
    release();
    closeOwnScreen(navigation);
  }

  const submit = form.handleSubmit(async () => {
    if (save.isPending) return;
    if (changed.length === 0) return leave();
    if (!(await confirmDraft(name, editor, limits))) return;
    save.mutate(undefined, {
      onSuccess: unlessEdited(form, () => {
        toast(`${name}'s limits are saved.`);
        leave();
      }),
    });
  });

  if (periods.length === 0) return <LimitsOff student={ward} />;
  return (
    <>
      <Group>
        {periods.map((period) => (
          <LimitField
            key={period}
            editor={editor}
            period={period}
            figures={preview?.[period]}
            usualMinor={usual?.[period]}
            tighter={overshadowed.find((each) => each.period === period)?.tighter}
          />
        ))}
      </Group>
      {turnedOff.length > 0 && (
        <Text variant="small" color="muted">
          {ward.school.name} does not use {listed(turnedOff)} limits.
        </Text>
      )}
      {readable && (
        <LimitsPreview
          name={name}
          inForce={inForce}
          exempt={limits.exempt_categories}
          spending={preview}
          events={events}
        />
      )}
      {hasCode(save.error, 'stale_version') ? (
        <Notice
          tone="warning"
          title="Not saved: the limits changed while you were editing"
          message={`${save.error.message} What you typed is still here. Save again to use it.`}
        >
          <Button
            compact
            variant="neutral"
            label="Keep their limits"
            onPress={discard}
            style={styles.discard}
          />
        </Notice>
      ) : (
        <ErrorNotice error={save.error} />
      )}
      <WriteButton label="Save limits" loading={save.isPending} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({ discard: { marginTop: space.sm } });
