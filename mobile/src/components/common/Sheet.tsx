import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { Animated, Platform, ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, size, space } from '@/constants/theme';
import { makeStyles } from '@/hooks/common/theme';
import { IconButton } from './Button';
import { Inline } from './Layout';
import { Overlay } from './Overlay';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  /** While it saves it cannot be closed, so that a failure is seen. */
  busy?: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** A bottom sheet. Its children are mounted only while it is open. */
export function Sheet({ visible, ...sheet }: Props) {
  return visible ? <OpenSheet {...sheet} /> : null;
}

function OpenSheet({ title, busy, onClose, children }: Omit<Props, 'visible'>) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const onTopScreen = useIsFocused();
  const [translateY] = useState(() => new Animated.Value(120));
  useEffect(() => {
    const rise = Animated.timing(translateY, {
      toValue: 0,
      duration: 160,
      useNativeDriver: Platform.OS !== 'web',
    });
    rise.start();
    return () => rise.stop();
  }, [translateY]);

  return (
    <Overlay
      label={title}
      hidden={!onTopScreen}
      onDismiss={() => busy || onClose()}
      style={{ justifyContent: 'flex-end', paddingTop: insets.top + space.lg }}
    >
      <Animated.View style={[styles.sheet, { transform: [{ translateY }] }]}>
        <Inline style={styles.header}>
          <Text variant="heading" role="heading" aria-level={2} style={styles.title}>
            {title}
          </Text>
          <IconButton icon="x" label="Close" disabled={busy} onPress={onClose} />
        </Inline>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.base }]}
        >
          {children}
        </ScrollView>
      </Animated.View>
    </Overlay>
  );
}

const useStyles = makeStyles((colors) => ({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: size.column,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.page,
  },
  header: { paddingTop: space.md, paddingLeft: space.base, paddingRight: space.sm },
  title: { flex: 1 },
  content: { gap: space.base, paddingTop: space.sm, paddingHorizontal: space.base },
}));
