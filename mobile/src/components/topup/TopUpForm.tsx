import {
  formatMoney,
  formatPhone,
  NETWORK_NAMES,
  NETWORKS,
  type Me,
  type Ward,
} from '@school-wallet/contract';
import { AmountField, Chips, Column, ErrorNotice, PickerField, WriteButton } from '@/components/common';
import { EarlierPaymentNotice } from '@/components/payments/EarlierPaymentNotice';
import { QuickAmounts } from '@/components/payments/QuickAmounts';
import { WalletField } from '@/components/payments/WalletField';
import { AS_TYPED, withAmount } from '@/components/payments/wording';
import { ownWallet, wardWallets } from '@/hooks/account/wallets';
import { useSavedNumbers } from '@/hooks/topup/saved-numbers';
import { useTopUpForm } from '@/hooks/topup/topup-form';
import { useNetworks, usePolicy } from '@/hooks/topup/topups';
import { MomoNumberField } from './MomoNumberField';

const QUICK_AMOUNTS = [1000, 2000, 5000, 10_000];

interface Props {
  me: Me;
  wards: Ward[];
  walletId?: string;
  /** The id of an unpaid top-up whose details fill the form. */
  retryOf?: string;
}

export function TopUpForm({ me, wards, walletId, retryOf }: Props) {
  const wallets = [...wardWallets(wards), ownWallet(me)];
  // With several wards nothing is chosen for the guardian, so money cannot go to the wrong child by default.
  const preset =
    wallets.find(({ wallet }) => wallet.id === walletId) ?? (wards.length < 2 ? wallets[0] : undefined);
  const saved = useSavedNumbers().data;
  const available = useNetworks().data ?? NETWORKS;
  const { form, typed, target, amount, number, submit, isPending, error, sent } = useTopUpForm({
    walletId: preset?.wallet.id ?? '',
    me,
    saved,
    wallets,
    retryOf,
  });
  const { control, setValue } = form;

  const policy = usePolicy(target?.wardId).data;
  const networkUp = available.some((network) => network === typed.network);

  return (
    <>
      <WalletField
        control={control}
        name="target_wallet_id"
        label="Wallet to top up"
        wallets={wallets}
        holds="wallet"
      />
      <Column gap="sm">
        <AmountField
          large
          control={control}
          name="amount_minor"
          label="Amount"
          hint={policy && `${formatMoney(policy.min_topup_minor)} to ${formatMoney(policy.max_topup_minor)}`}
        />
        <QuickAmounts
          amounts={QUICK_AMOUNTS.filter(
            (minor) => !policy || (minor >= policy.min_topup_minor && minor <= policy.max_topup_minor),
          )}
          value={amount}
          onPick={(text) => setValue('amount_minor', text, AS_TYPED)}
        />
      </Column>
      <PickerField
        control={control}
        name="network"
        label="Network"
        warning={networkUp ? undefined : 'This network cannot take top-ups yet. Choose another.'}
        options={NETWORKS.map((network) => ({
          value: network,
          label: NETWORK_NAMES[network] + (available.includes(network) ? '' : ' (unavailable)'),
        }))}
      />
      <Column gap="sm">
        <MomoNumberField control={control} name="msisdn" network={typed.network} />
        {saved && saved.length > 1 && (
          <Chips
            label="Saved numbers"
            options={saved.map((entry) => ({
              value: entry,
              label: entry.label || formatPhone(entry.msisdn),
            }))}
            value={saved.find((entry) => entry.msisdn === number)}
            onChange={({ msisdn, network }) => {
              setValue('msisdn', formatPhone(msisdn), AS_TYPED);
              setValue('network', network, AS_TYPED);
            }}
          />
        )}
      </Column>
      <ErrorNotice error={error} />
      <EarlierPaymentNotice inForm={sent} />
      <WriteButton
        label={withAmount('Top up', amount)}
        disabled={!networkUp}
        loading={isPending}
        onPress={submit}
      />
    </>
  );
}
