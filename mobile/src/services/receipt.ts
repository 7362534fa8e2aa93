import {
  CATEGORY_NAMES,
  formatDateTime,
  formatMoney,
  nameOf,
  signOf,
  TRANSACTION_TYPE_NAMES,
  type OutsideReason,
  type Receipt,
  type TransactionType,
} from '@school-wallet/contract';
import { palettes } from '@/constants/theme';

export const STATUS_NAMES: Record<Receipt['status'], string> = {
  pending: 'Pending',
  success: 'Successful',
  failed: 'Failed',
  reversed: 'Reversed',
};

const CHANNEL_NAMES: Record<Receipt['channel'], string> = {
  app: 'Wallet',
  wristband: 'Wristband',
  momo: 'Mobile Money',
};

const OUTSIDE_NAMES: Record<OutsideReason, string> = {
  approved: 'Allowed by a guardian',
  exempt: "Category doesn't count",
};

const COUNTERPARTY_LABELS: Record<TransactionType, string> = {
  topup: 'From',
  transfer_in: 'From',
  transfer_out: 'To',
  purchase: 'Merchant',
  refund: 'Merchant',
  reversal: 'Merchant',
};

export function signedAmount({ type, amount_minor }: Receipt): string {
  return signOf(type) + formatMoney(amount_minor);
}

/** The receipt's facts, for the screen and the PDF alike. */
export function receiptLines(transaction: Receipt, owner?: string): { label: string; value: string }[] {
  const balance = transaction.balance_after_minor;
  const lines = {
    [COUNTERPARTY_LABELS[transaction.type] ?? 'With']: transaction.counterparty,
    Category: transaction.category && nameOf(transaction.category, CATEGORY_NAMES),
    'Outside the limits': transaction.outside_limits && nameOf(transaction.outside_limits, OUTSIDE_NAMES),
    'Wallet of': owner,
    Note: transaction.note,
    'Date and time': formatDateTime(transaction.created_at),
    Amount: formatMoney(transaction.amount_minor),
    Fee: formatMoney(transaction.fee_minor),
    'Balance after': balance === null ? null : formatMoney(balance),
    Channel: nameOf(transaction.channel, CHANNEL_NAMES),
    Reference: transaction.reference,
  };
  return Object.entries(lines).flatMap(([label, value]) => (value ? [{ label, value }] : []));
}

const escapeHtml = (text: string) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

/** The page that becomes the PDF. */
export function receiptHtml(transaction: Receipt, owner?: string): string {
  const { text, muted, border, primary } = palettes.light;
  const rows = [
    ...receiptLines(transaction, owner),
    { label: 'Status', value: nameOf(transaction.status, STATUS_NAMES) },
  ]
    .map(({ label, value }) => `<tr><th>${label}</th><td>${escapeHtml(value)}</td></tr>`)
    .join('');
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Receipt ${escapeHtml(transaction.reference)}</title>
<style>
  body { max-width: 480px; margin: 48px auto; color: ${text}; font: 15px/1.4 -apple-system, Roboto, sans-serif; }
  h1 { margin: 0 0 32px; color: ${primary}; font-size: 20px; }
  h2 { margin: 0 0 24px; font-size: 32px; }
  p { margin: 0; color: ${muted}; }
  table { width: 100%; margin-bottom: 24px; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 10px 0; border-top: 1px solid ${border}; vertical-align: top; }
  th { width: 35%; color: ${muted}; font-weight: 400; text-align: left; }
  td { font-weight: 600; text-align: right; white-space: pre-wrap; overflow-wrap: break-word; }
</style>
</head>
<body>
<h1>School Wallet receipt</h1>
<p>${escapeHtml(nameOf(transaction.type, TRANSACTION_TYPE_NAMES))}</p>
<h2>${signedAmount(transaction)}</h2>
<table>${rows}</table>
<p>Times are Ghana time (GMT).</p>
</body>
</html>`;
}
