import {
  canBeExempt,
  CATEGORIES,
  CATEGORY_NAMES,
  CATEGORY_SETTINGS,
  type Category,
  type CategorySetting,
  type Limits,
  type Ward,
} from '@school-wallet/contract';
import { StyleSheet } from 'react-native';
import {
  Column,
  ErrorNotice,
  Group,
  IconDisc,
  Inline,
  QueryView,
  Section,
  Segments,
  Text,
} from '@/components/common';
import { lookOfCategory } from '@/components/transaction/icons';
import { MESSAGES } from '@/constants/messages';
import { space } from '@/constants/theme';
import { useWardName } from '@/hooks/account/wallets';
import type { Read } from '@/hooks/common/reads';
import { useSetCategory } from '@/hooks/limits/limits';
import { useOnline } from '@/store/connection';
import { confirm } from '@/store/dialog';

const LABELS: Record<CategorySetting, string> = {
  counts: 'Counts',
  exempt: "Doesn't count",
  blocked: 'Blocked',
};

const optionsFor = (category: Category) =>
  CATEGORY_SETTINGS.filter((value) => value !== 'exempt' || canBeExempt(category)).map((value) => ({
    value,
    label: LABELS[value],
  }));

function settingOf(category: Category, limits: Limits): CategorySetting {
  if (limits.blocked_categories.includes(category)) return 'blocked';
  return limits.exempt_categories.includes(category) ? 'exempt' : 'counts';
}

export function CategorySettings({ ward, query }: { ward: Ward; query: Read<Limits> }) {
  const name = useWardName(ward);
  const online = useOnline();
  const save = useSetCategory(ward.id);

  async function choose(category: Category, setting: CategorySetting) {
    const agreed =
      !(setting === 'blocked' && category === 'meals') ||
      (await confirm({
        title: 'Block meals?',
        message: `${name} will not be able to buy food at school until you unblock it.`,
        confirmLabel: 'Block meals',
        destructive: true,
      }));
    if (agreed) save.mutate({ category, setting });
  }

  function draw(category: Category, limits: Limits) {
    const { icon, tone } = lookOfCategory(category);
    const sent = save.variables?.category === category ? save.variables.setting : undefined;
    const shown = save.isPending && sent ? sent : settingOf(category, limits);
    return (
      <Column key={category} gap="sm" style={styles.category}>
        <Inline>
          <IconDisc name={icon} tone={tone} size={32} />
          <Text variant="strong">{CATEGORY_NAMES[category]}</Text>
        </Inline>
        <Segments
          label={CATEGORY_NAMES[category]}
          options={optionsFor(category)}
          value={shown}
          disabled={!online || save.isPending}
          onChange={(setting) => setting !== shown && void choose(category, setting)}
        />
        {sent && <ErrorNotice error={save.error} />}
      </Column>
    );
  }

  return (
    <Section title="Categories">
      <Text variant="small" color="muted">
        {online
          ? "Choose what counts toward the limits. What doesn't count can be bought up to the whole balance. A choice applies at once."
          : MESSAGES.offline}
      </Text>
      <QueryView query={query}>
        {(limits) => <Group>{CATEGORIES.map((category) => draw(category, limits))}</Group>}
      </QueryView>
    </Section>
  );
}

const styles = StyleSheet.create({ category: { padding: space.md } });
