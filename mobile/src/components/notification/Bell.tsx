import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import { IconButton, Text } from '@/components/common';
import { radius, space } from '@/constants/theme';
import { makeStyles, useLargeText } from '@/hooks/common/theme';
import { useUnreadCount } from '@/hooks/notification/notifications';

const MOST_SHOWN = 99;

export function Bell() {
  const navigation = useNavigation();
  const styles = useStyles();
  const largeText = useLargeText();
  const unread = useUnreadCount();
  const count = unread > MOST_SHOWN ? `${MOST_SHOWN}+` : String(unread);
  return (
    <IconButton
      icon="bell"
      label={unread > 0 ? `Notifications, ${count} unread` : 'Notifications'}
      onPress={() => navigation.navigate('Notifications')}
    >
      {unread > 0 && (
        // An enlarged number would hide the bell, so large text gets a dot.
        <View aria-hidden style={[styles.mark, largeText ? styles.dot : styles.count]}>
          {!largeText && (
            <Text variant="caption" color="onFill" numberOfLines={1}>
              {count}
            </Text>
          )}
        </View>
      )}
    </IconButton>
  );
}

const useStyles = makeStyles((colors) => ({
  mark: { position: 'absolute', borderRadius: radius.full, backgroundColor: colors.dangerFill },
  count: {
    top: 2,
    right: 0,
    minWidth: 18,
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: 1,
  },
  dot: { top: space.xs, right: space.xs, width: 14, height: 14 },
}));
