import type { TicketMessage } from '@school-wallet/contract';
import { View } from 'react-native';
import { Column, Text, When } from '@/components/common';
import { radius, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';

export function Message({ message }: { message: TicketMessage }) {
  const styles = useStyles();
  const own = message.author === 'user';
  return (
    <Column gap="xs" style={own ? styles.right : styles.left}>
      <When label={own ? 'You' : 'Support'} time={message.created_at} />
      <View style={[styles.bubble, own ? styles.own : styles.theirs]}>
        <Text selectable>{message.body}</Text>
      </View>
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  left: { alignItems: 'flex-start', paddingRight: space.xl },
  right: { alignItems: 'flex-end', paddingLeft: space.xl },
  bubble: { maxWidth: '100%', padding: space.md, borderRadius: radius.card },
  own: { borderTopRightRadius: space.xs, backgroundColor: colors.tones.info.ground },
  theirs: {
    borderTopLeftRadius: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
}));
