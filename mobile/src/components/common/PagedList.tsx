import type { ReactElement, ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import type { PagedRead } from '@/hooks/common/reads';
import { useOnline } from '@/store/connection';
import { Button } from './Button';
import { Column } from './Layout';
import { Freshness, QueryView } from './ReadStates';
import { Heading, useFrame, type HeadingProps } from './Screen';

interface Props<Item> extends HeadingProps {
  list: PagedRead<Item>;
  renderItem: (item: Item, neighbours: { previous?: Item; next?: Item }) => ReactElement;
  /** Above the rows, and shown in every state. */
  header?: ReactNode;
  empty: ReactNode;
  /** The space between rows; none for rows that join into cards. */
  gap?: keyof typeof space | 'none';
}

/** A whole screen that is one long list. Use it in place of Screen, not inside one. */
export function PagedList<Item extends { id: string }>({
  list,
  renderItem,
  header,
  empty,
  gap = 'md',
  ...heading
}: Props<Item>) {
  const frame = useFrame(heading.title !== undefined, [list]);
  const online = useOnline();
  const items = list.data ?? [];
  const older = list.loadMore ?? list.showOlder;

  return (
    <View role="main" style={frame.page}>
      <FlatList
        key={list.stretch}
        {...frame.scroller}
        data={items}
        keyExtractor={(item) => item.id}
        renderItem={({ item, index }) => (
          <View style={gap !== 'none' && { marginBottom: space[gap] }}>
            {renderItem(item, { previous: items[index - 1], next: items[index + 1] })}
          </View>
        )}
        initialNumToRender={12}
        windowSize={7}
        onEndReached={online && !list.error ? list.loadMore : undefined}
        ListHeaderComponent={
          <Column style={styles.header}>
            <Heading {...heading} />
            <Freshness queries={[list]} />
            {header}
            {list.showNewer && (
              <Button label="Show newer" variant="secondary" icon="arrow-up" onPress={list.showNewer} />
            )}
          </Column>
        }
        ListEmptyComponent={
          <View>
            <QueryView query={list}>{() => empty}</QueryView>
          </View>
        }
        ListFooterComponent={
          older && (
            <Button
              label="Show older"
              variant="secondary"
              loading={list.loadingMore && online}
              disabled={!online}
              onPress={older}
              style={styles.older}
            />
          )
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { marginBottom: space.md }, older: { marginTop: space.base } });
