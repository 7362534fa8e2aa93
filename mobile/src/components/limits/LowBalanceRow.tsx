import { DEFAULT_LOW_BALANCE_MINOR, formatMoney, toDecimal, type Ward } from '@school-wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AmountField, ErrorNotice, Row, Sheet, Text, WriteButton } from '@/components/common';
import { useWardName } from '@/hooks/account/wallets';
import { typedPayment, unlessEdited, useZodForm } from '@/hooks/common/forms';
import { useSaveLowBalance } from '@/hooks/limits/limits';

const TITLE = 'Low-balance warning';
const schema = z.object({ threshold: typedPayment });

export function LowBalanceRow({ ward }: { ward: Ward }) {
  const [editing, setEditing] = useState(false);
  const threshold = ward.low_balance_minor;
  return (
    <>
      <Row
        title={TITLE}
        subtitle={threshold ? `Below ${formatMoney(threshold)}` : 'Off'}
        onPress={() => setEditing(true)}
      />
      {editing && <ThresholdSheet ward={ward} onClose={() => setEditing(false)} />}
    </>
  );
}

function ThresholdSheet({ ward, onClose }: { ward: Ward; onClose: () => void }) {
  const name = useWardName(ward);
  const form = useZodForm(schema, {
    threshold: toDecimal(ward.low_balance_minor || DEFAULT_LOW_BALANCE_MINOR),
  });
  const amount = typedPayment.safeParse(useWatch({ control: form.control, name: 'threshold' })).data;
  const { mutate, isPending, variables, error } = useSaveLowBalance(ward.id);
  const save = (threshold: number | null) => mutate(threshold, { onSuccess: unlessEdited(form, onClose) });
  return (
    <Sheet visible title={TITLE} busy={isPending} onClose={onClose}>
      <Text variant="small" color="muted">
        {`All of ${name}'s guardians are told when a purchase leaves less than this, and not again until money has come in.`}
      </Text>
      <AmountField large selectTextOnFocus control={form.control} name="threshold" label="Warn below" />
      <ErrorNotice error={error} />
      <WriteButton
        label={amount ? `Warn below ${formatMoney(amount)}` : 'Save'}
        loading={isPending && variables !== null}
        onPress={form.handleSubmit(({ threshold }) => save(threshold))}
      />
      {!!ward.low_balance_minor && (
        <WriteButton
          variant="neutral"
          label="Turn the warning off"
          loading={isPending && variables === null}
          onPress={() => save(null)}
        />
      )}
    </Sheet>
  );
}
