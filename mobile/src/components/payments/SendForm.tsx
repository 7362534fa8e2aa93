import { useNavigation } from '@react-navigation/native';
import { formatMoney, walletApi, type Me, type Ward } from '@school-wallet/contract';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { AmountField, Button, Column, ErrorNotice, TextField, WriteButton } from '@/components/common';
import { wardWallets } from '@/hooks/account/wallets';
import { typedPayment, useLeaveGuard, useZodForm } from '@/hooks/common/forms';
import { useSentPayment } from '@/hooks/payments/earlier-payment';
import { useRefusal } from '@/hooks/payments/refusal';
import { namesOf } from '@/services/ward-names';
import { ConfirmPaymentSheet } from './ConfirmPaymentSheet';
import { EarlierPaymentNotice } from './EarlierPaymentNotice';
import { QuickAmounts } from './QuickAmounts';
import { WalletField } from './WalletField';
import { AS_TYPED, withAmount } from './wording';

const QUICK_AMOUNTS = [500, 1000, 2000, 5000];

const schema = z.object({
  ward_id: z.string().min(1, 'Choose a ward.'),
  amount_minor: typedPayment,
  note: walletApi.transfer.body.shape.note.transform((note) => note || undefined),
});

export function SendForm({ me, wards, wardId }: { me: Me; wards: Ward[]; wardId?: string }) {
  const navigation = useNavigation();
  const preset = wards.length === 1 ? wards[0] : wards.find(({ id }) => id === wardId);
  const form = useZodForm(schema, { ward_id: preset?.id ?? '', amount_minor: '', note: '' });
  const {
    control,
    formState: { dirtyFields },
  } = form;
  const [transfer, setTransfer] = useState<z.output<typeof schema> | null>(null);

  const amount = typedPayment.safeParse(useWatch({ control, name: 'amount_minor' })).data;
  const chosenId = useWatch({ control, name: 'ward_id' });
  const chosen = wards.find(({ id }) => id === chosenId);
  const recipient = chosen ? namesOf(chosen, wards).name : 'your ward';
  const sent = useSentPayment({ kind: 'transfer', amountMinor: amount, recipient }, () => {
    setTransfer(null);
    form.reset();
  });
  useLeaveGuard(Boolean(dirtyFields.amount_minor ?? dirtyFields.note) && !sent.isSent);
  const balance = formatMoney(me.wallet.balance_minor);
  const short = amount !== undefined && amount > me.wallet.balance_minor;
  const [refusal, setRefusal] = useRefusal([chosenId, amount], {
    insufficient_balance: short,
    wallet_frozen: [me, chosen].some((owner) => owner?.wallet.status === 'frozen'),
  });
  const review = form.handleSubmit((values) => {
    setRefusal(null);
    setTransfer(values);
  });

  return (
    <>
      <WalletField
        control={control}
        name="ward_id"
        label="Send to"
        wallets={wardWallets(wards)}
        holds="owner"
      />
      <Column gap="sm">
        <AmountField
          large
          control={control}
          name="amount_minor"
          label="Amount"
          hint={`From your wallet, which has ${balance}.`}
          warning={short ? `Your wallet has only ${balance}.` : undefined}
        />
        <QuickAmounts
          amounts={QUICK_AMOUNTS}
          value={amount}
          onPick={(text) => form.setValue('amount_minor', text, AS_TYPED)}
        />
      </Column>
      <TextField
        control={control}
        name="note"
        label="Note (optional)"
        placeholder="For lunch this week"
        returnKeyType="done"
      />
      <ErrorNotice error={refusal} />
      <EarlierPaymentNotice inForm={sent} />
      <Column gap="sm">
        <WriteButton label={withAmount('Send', amount)} onPress={review} />
        {short && (
          <Button
            label="Top up my wallet"
            variant="link"
            onPress={() => navigation.navigate('TopUp', { walletId: me.wallet.id })}
          />
        )}
      </Column>
      {transfer && (
        <ConfirmPaymentSheet
          order={transfer}
          recipient={recipient}
          onClose={() => setTransfer(null)}
          onRefused={(error) => {
            setTransfer(null);
            setRefusal(error);
          }}
        />
      )}
    </>
  );
}
