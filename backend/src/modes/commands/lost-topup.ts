import { fields, formatMoney, NETWORKS, parseAmount, type Network } from '@school-wallet/contract';
import { InvalidArgumentError, Option, type Command } from 'commander';
import { audit } from '../../domain/audit/events';
import { confirmLostPayment, creditLostPayment } from '../../domain/topup/lost';
import { inTransaction } from '../../platform/context';
import { providerRef } from '../../platform/momo/provider';
import { createProviders } from '../../platform/settings/networks';
import { networkCommandSettings, readSettings } from '../../platform/settings/settings';
import { onDatabase, parsedBy } from './run';
import { OPERATOR } from './staff';

function cedis(typed: string): number {
  const amount = parseAmount(typed);
  if (!amount.ok) throw new InvalidArgumentError(amount.message);
  if (amount.minor === 0) throw new InvalidArgumentError('An amount must be more than zero.');
  return amount.minor;
}

function creditLostTopUp(options: { network: Network; request: string; account: string; amount?: number }) {
  const { network, request, account, amount } = options;
  const momo = createProviders(readSettings(networkCommandSettings, process.env).networks);
  return onDatabase(
    async (outer) => {
      const payment = await confirmLostPayment(outer, { network, providerRef: request, amountMinor: amount });
      return inTransaction(outer, async (context) => {
        const { owner, reference } = await creditLostPayment(context, payment, account);
        await audit(context, {
          actor: OPERATOR,
          action: 'credited a lost top-up',
          schoolId: owner.school_id,
          subjectId: owner.id,
          details: { reference, amount_minor: payment.amountMinor },
        });
        return [
          `Credited ${formatMoney(payment.amountMinor)} to ${owner.full_name}.`,
          `Reference: ${reference}`,
        ];
      });
    },
    { momo },
  );
}

export function addLostTopUpCommand(program: Command): void {
  program
    .command('credit-lost-topup')
    .summary('credit a payment that a restored database does not have')
    .description(
      "Ask the network about a payment that was made after the backup, and credit it if the network says it was paid. Needs that network's settings.",
    )
    .addOption(
      new Option('--network <name>', 'the network that collected it').choices(NETWORKS).makeOptionMandatory(),
    )
    .requiredOption(
      '--request <id>',
      "our request ID, from the network's statement or our log",
      parsedBy(providerRef),
    )
    .requiredOption('--account <ID>', 'the account ID of the wallet to credit', parsedBy(fields.accountId))
    .option('--amount <GHS>', "the statement's amount; needed for Telecel, which reports none", cedis)
    .action(creditLostTopUp);
}
