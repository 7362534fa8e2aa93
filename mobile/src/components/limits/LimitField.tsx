import {
  CURRENT_PERIOD_NAMES,
  formatAmount,
  formatMoney,
  PERIOD_NAMES,
  type Period,
  type PeriodSpending,
} from '@school-wallet/contract';
import { StyleSheet } from 'react-native';
import { AmountField, Column, IconButton, Inline, Text } from '@/components/common';
import { AS_TYPED } from '@/components/payments/wording';
import { space } from '@/constants/theme';
import type { LimitsEditor } from '@/hooks/limits/editor';
import { Gauge } from './Gauge';
import { usageColor } from './Ring';
import { describeLeft, PERIOD_UNITS, SET_BY_SCHOOL, withWholeAmounts } from './wording';

const USUAL: Record<Period, (amount: string) => string> = {
  daily: (amount) => `Usual day: ${amount}`,
  weekly: (amount) => `Usual week: ${amount}`,
  monthly: (amount) => `Last 30 days: ${amount}`,
};

interface Props {
  editor: LimitsEditor;
  period: Period;
  /** The period as it would stand under what is typed, when today's figures are known. */
  figures?: PeriodSpending;
  usualMinor?: number | null;
  /** A longer period whose limit is lower than this one. */
  tighter?: Period;
}

/** Repeats a typed amount as it was read, or says what applies when the field is empty. */
function hintFor({ editor, period }: Props, schoolMinor: number | null): string | undefined {
  const own = editor.draft[period];
  const rate = (minor: number) => withWholeAmounts(`${formatMoney(minor)} a ${PERIOD_UNITS[period]}`);
  if (own !== null && editor.changed.includes(period)) return `That is ${rate(own)}.`;
  if (schoolMinor === null) return undefined;
  return own === null
    ? `${SET_BY_SCHOOL}: ${rate(schoolMinor)}. Type your own to replace it.`
    : `Without yours, the school's ${rate(schoolMinor)} applies.`;
}

function warningFor({ editor, period, figures, tighter }: Props): string | undefined {
  const limit = editor.inForce[period];
  if (limit === 0) return 'Zero stops all spending that counts, meals too.';
  if (limit !== null && figures && limit + figures.extra_minor < figures.spent_minor)
    return `This is less than the ${formatMoney(figures.spent_minor)} already spent ${CURRENT_PERIOD_NAMES[period]}.`;
  return tighter && `This is above the ${tighter} limit. The tighter one wins.`;
}

export function LimitField(props: Props) {
  const { editor, period, figures, usualMinor } = props;
  const parsed = editor.parsed[period];
  const remaining = figures?.remaining_minor ?? null;
  const warning = warningFor(props);
  const schoolMinor = editor.spendingKept[period].default_minor;
  return (
    <Column gap="sm" style={styles.field}>
      <Gauge figures={figures}>
        <AmountField
          control={editor.form.control}
          name={period}
          label={`${PERIOD_NAMES[period]} limit`}
          placeholder={schoolMinor === null ? 'No limit' : formatAmount(schoolMinor)}
          selectTextOnFocus
          hint={hintFor(props, schoolMinor)}
          returnKeyType="done"
          warning={parsed.error?.issues[0]?.message}
          trailing={
            parsed.data !== null && (
              <IconButton
                icon="x"
                label={`Remove the ${period} limit`}
                onPress={() => editor.form.setValue(period, '', AS_TYPED)}
              />
            )
          }
        />
      </Gauge>
      {(remaining !== null || !!usualMinor) && (
        <Inline spread style={styles.facts}>
          {figures && remaining !== null && (
            <Text variant="label" color={usageColor(figures)}>
              {describeLeft(period, remaining)}
            </Text>
          )}
          {!!usualMinor && (
            <Text variant="caption" color="muted">
              {USUAL[period](formatMoney(usualMinor))}
            </Text>
          )}
        </Inline>
      )}
      {!!figures?.extra_minor && (
        <Text variant="caption" color="muted">
          That counts the {formatMoney(figures.extra_minor)} extra allowed {CURRENT_PERIOD_NAMES[period]}.
        </Text>
      )}
      {warning && (
        <Text variant="small" color="warning" aria-live="polite">
          {warning}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  field: { paddingHorizontal: space.base, paddingVertical: space.md },
  facts: { rowGap: 0 },
});
