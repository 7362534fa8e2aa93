import { CATEGORIES, CATEGORY_NAMES, firstName, type Category, type Ward } from '@school-wallet/contract';
import { ErrorNotice, Group, QueryView, Section, SwitchRow, Text, type IconName } from '@/components/common';
import type { Read } from '@/hooks/common/reads';
import { useBlockCategory } from '@/hooks/limits/limits';
import { confirm } from '@/store/dialog';

const ICONS: Record<Category, IconName> = {
  meals: 'coffee',
  supplies: 'book-open',
  fees: 'file-text',
  other: 'tag',
};

export function BlockedCategories({ ward, query }: { ward: Ward; query: Read<Category[]> }) {
  const block = useBlockCategory(ward.id);
  const name = firstName(ward.full_name);
  const pending = block.isPending ? block.variables : undefined;

  async function change(category: Category, blocked: boolean) {
    const agreed =
      !(blocked && category === 'meals') ||
      (await confirm({
        title: 'Block meals?',
        message: `${name} will not be able to buy food at school until you unblock it.`,
        confirmLabel: 'Block meals',
        destructive: true,
      }));
    if (agreed) block.mutate({ category, blocked });
  }

  return (
    <Section title="Blocked categories">
      <Text variant="small" color="muted">
        Blocks apply at once, by band and in the app.
      </Text>
      <ErrorNotice error={block.error} />
      <QueryView query={query}>
        {(categories) => (
          <Group>
            {CATEGORIES.map((category) => {
              const blocked =
                pending?.category === category ? pending.blocked : categories.includes(category);
              return (
                <SwitchRow
                  key={category}
                  title={`Block ${category === 'other' ? 'other purchases' : CATEGORY_NAMES[category].toLowerCase()}`}
                  icon={blocked ? 'slash' : ICONS[category]}
                  tone={blocked ? 'danger' : 'neutral'}
                  value={blocked}
                  disabled={block.isPending}
                  onChange={(value) => void change(category, value)}
                />
              );
            })}
          </Group>
        )}
      </QueryView>
    </Section>
  );
}
