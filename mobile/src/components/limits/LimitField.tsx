import {
  CURRENT_PERIOD_NAMES,
  formatMoney,
  PERIOD_NAMES,
  type Period,
  type PeriodSpending,
} from '@school-wallet/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { AmountField, Column, IconButton, Inline, Text } from '@/components/common';
import { AS_TYPED } from '@/components/payments/wording';
import { space } from '@/constants/theme';
import type { LimitsEditor } from '@/hooks/limits/editor';
import { Gauge } from './Gauge';
import { usageColor } from './Ring';
import { describeLeft } from './wording';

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

function warningFor({ editor, period, figures, tighter }: Props): string | undefined {
  const limit = editor.draft[period];
  if (limit === 0) return 'Zero stops all spending, meals too.';
  if (limit !== null && figures && limit + figures.extra_minor < figures.spent_minor)
    return `This is less than the ${formatMoney(figures.spent_minor)} already spent ${CURRENT_PERIOD_NAMES[period]}.`;
  return tighter && `This is above the ${tighter} limit. The tighter one wins.`;
}

export function LimitField(props: Props) {
  const { editor, period, figures, usualMinor } = props;
  const parsed = editor.parsed[period];
  const remaining = figures?.remaining_minor ?? null;
  const warning = warningFor(props);
  // The selection can land after a quick first digit, so an empty field must not ask for one.
  const [openedWithLimit] = useState(editor.draft[period] !== null);
  return (
    <Column gap="sm" style={styles.field}>
      <Gauge figures={figures}>
        <AmountField
          control={editor.form.control}
          name={period}
          label={`${PERIOD_NAMES[period]} limit`}
          placeholder="No limit"
          selectTextOnFocus={openedWithLimit}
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
