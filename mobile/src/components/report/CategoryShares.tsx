import { CATEGORY_NAMES, formatMoney, nameOf, type CategorySplit } from '@school-wallet/contract';
import { View } from 'react-native';
import { Column, EmptyState, IconDisc, Inline, Text } from '@/components/common';
import { withWholeAmounts } from '@/components/limits/wording';
import { lookOfCategory } from '@/components/transaction/icons';
import { radius } from '@/constants/theme';
import { makeStyles, useColors, useLargeText } from '@/hooks/common/theme';

export function CategoryShares({ split: { total_minor, categories } }: { split: CategorySplit }) {
  if (categories.length === 0) return <EmptyState icon="pie-chart" title="Nothing was bought" />;
  return (
    <Column>
      <Text variant="small" color="muted" center>
        <Text variant="title">{formatMoney(total_minor)}</Text> in&nbsp;all
      </Text>
      {categories.map((share) => (
        <Share key={share.category} share={share} totalMinor={total_minor} />
      ))}
    </Column>
  );
}

function Share({ share, totalMinor }: { share: CategorySplit['categories'][number]; totalMinor: number }) {
  const styles = useStyles();
  const { tones } = useColors();
  const largeText = useLargeText();
  const { category, purchases, amount_minor, outside_minor } = share;
  const { icon, tone } = lookOfCategory(category);
  const name = nameOf(category, CATEGORY_NAMES);
  const percent = (amount_minor / totalMinor) * 100;
  const facts = [
    percent < 1 ? 'Under 1%' : `${Math.round(percent)}%`,
    `${purchases} purchase${purchases === 1 ? '' : 's'}`,
    ...(outside_minor > 0 ? [`${formatMoney(outside_minor)} outside the limits`] : []),
  ];
  return (
    <Inline
      gap="md"
      accessible
      role="img"
      aria-label={`${name}: ${[formatMoney(amount_minor), ...facts].join(', ')}`}
    >
      {!largeText && <IconDisc name={icon} tone={tone} />}
      <Column gap="xs" style={styles.words}>
        <Inline spread style={styles.heading}>
          <Text variant="strong">{name}</Text>
          <Text variant="strong">{formatMoney(amount_minor)}</Text>
        </Inline>
        <View style={styles.track}>
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: tones[tone].ink }]} />
        </View>
        <Text variant="caption" color="muted">
          {withWholeAmounts(facts.join(' · '))}
        </Text>
      </Column>
    </Inline>
  );
}

const useStyles = makeStyles((colors) => ({
  words: { flex: 1 },
  heading: { rowGap: 0 },
  track: { borderRadius: radius.full, backgroundColor: colors.fill },
  bar: { height: 8, minWidth: 8, borderRadius: radius.full },
}));
