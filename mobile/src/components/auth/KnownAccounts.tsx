import { Pressable, View } from 'react-native';
import { Group, IconButton, IconDisc, Inline, RowWords, type IconName } from '@/components/common';
import { size, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';
import type { KnownAccount } from '@/store/known-accounts';

interface Props {
  accounts: KnownAccount[];
  chosen: KnownAccount | undefined;
  /** With no account, the user wants to type an ID. */
  onChoose: (account?: KnownAccount) => void;
  onRemove: (account: KnownAccount) => void;
}

export function KnownAccounts({ accounts, chosen, onChoose, onRemove }: Props) {
  const styles = useStyles();
  if (accounts.length === 0) return null;
  return (
    <View role="radiogroup" aria-label="Who is logging in">
      <Group>
        {accounts.map((account) => {
          const title = account.name ?? account.accountId;
          return (
            <Inline key={account.userId} gap="xs" style={styles.row}>
              <Choice
                icon="user"
                title={title}
                subtitle={account.name && account.accountId}
                chosen={account === chosen}
                onPress={() => onChoose(account)}
              />
              <IconButton icon="x" label={`Remove ${title}`} onPress={() => onRemove(account)} />
            </Inline>
          );
        })}
        <Inline>
          <Choice icon="plus" title="Another account" chosen={!chosen} onPress={() => chosen && onChoose()} />
        </Inline>
      </Group>
    </View>
  );
}

interface ChoiceProps {
  icon: IconName;
  title: string;
  subtitle?: string;
  chosen: boolean;
  onPress: () => void;
}

function Choice({ icon, title, subtitle, chosen, onPress }: ChoiceProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      style={({ pressed }) => [styles.choice, pressed && styles.pressed]}
    >
      <IconDisc name={chosen ? 'check' : icon} tone={chosen ? 'info' : 'neutral'} size={36} />
      <RowWords title={title} subtitle={subtitle} color={chosen ? 'primary' : 'text'} />
    </Pressable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { paddingRight: space.xs },
  choice: {
    flex: 1,
    minHeight: size.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
  },
  pressed: { backgroundColor: colors.fill },
}));
