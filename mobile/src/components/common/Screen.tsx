import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, useState, type ReactNode } from 'react';
import { RefreshControl, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space } from '@/constants/theme';
import type { Read } from '@/hooks/common/reads';
import { makeStyles, useColors } from '@/hooks/common/theme';
import { useOnline } from '@/store/connection';
import { KeyboardAwareScrollView } from './keyboard';
import { Column, Inline } from './Layout';
import { Freshness, type FreshnessProps } from './ReadStates';
import { Text } from './Text';

export interface HeadingProps {
  /** A large title, for screens with no navigation bar: the tabs, Login and setup. */
  title?: string;
  subtitle?: string;
  /** Beside the title. */
  action?: ReactNode;
}

interface Props extends HeadingProps, Partial<FreshnessProps> {
  /** Has no navigation bar, though it gives no title. */
  bare?: boolean;
  /** The main action. It sits at the bottom, and scrolls when room is short. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Keeps the control under a focused field, usually the form's button, above the keyboard too. */
const KEYBOARD_CLEARANCE = 96;

export function Screen({ bare, queries = [], balances, footer, children, ...heading }: Props) {
  const styles = useStyles();
  const frame = useFrame(bare || heading.title !== undefined, queries);
  return (
    <View role="main" style={frame.page}>
      <KeyboardAwareScrollView bottomOffset={KEYBOARD_CLEARANCE} {...frame.scroller}>
        <Column style={styles.body}>
          <Heading {...heading} />
          <Freshness queries={queries} balances={balances} />
          {children}
        </Column>
        {footer && (
          <Column gap="sm" style={styles.footer}>
            {footer}
          </Column>
        )}
      </KeyboardAwareScrollView>
    </View>
  );
}

export function Heading({ title, subtitle, action }: HeadingProps) {
  const styles = useStyles();
  if (title === undefined) return null;
  return (
    <Inline style={styles.heading}>
      <View style={styles.words}>
        <Text variant="title" role="heading">
          {title}
        </Text>
        {!!subtitle && (
          <Text variant="small" color="muted">
            {subtitle}
          </Text>
        )}
      </View>
      {action}
    </Inline>
  );
}

/** The safe areas, column and pull to refresh that every scrolling screen shares. */
export function useFrame(underStatusBar: boolean, queries: readonly Read[]) {
  const styles = useStyles();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const aboveTabs = use(BottomTabBarHeightContext) !== undefined;
  const online = useOnline();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    setRefreshing(true);
    if (online) await Promise.all(queries.map((query) => query.refetch()));
    setRefreshing(false);
  }

  return {
    page: [styles.page, underStatusBar && { paddingTop: insets.top }],
    scroller: {
      keyboardShouldPersistTaps: 'handled' as const,
      // Lets a keyboard scroll a page that holds no control.
      tabIndex: 0 as const,
      contentContainerStyle: [styles.column, { paddingBottom: space.base + (aboveTabs ? 0 : insets.bottom) }],
      refreshControl:
        queries.length > 0 ? (
          <RefreshControl refreshing={refreshing && online} onRefresh={refresh} tintColor={colors.muted} />
        ) : undefined,
    },
  };
}

const useStyles = makeStyles((colors) => ({
  page: { flex: 1, backgroundColor: colors.page },
  column: { flexGrow: 1, width: '100%', maxWidth: size.column, alignSelf: 'center', padding: space.base },
  body: { flexGrow: 1 },
  footer: { marginTop: space.lg },
  heading: { minHeight: size.touch },
  words: { flex: 1 },
}));
