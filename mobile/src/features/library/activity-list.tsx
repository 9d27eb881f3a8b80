import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, useEffect, useRef } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import type { Activity } from '@daily-play/domain/api/shapes';
import { space } from '../../ui/theme';
import { ActivityCard } from '../activity/activity-card';

const styles = StyleSheet.create({ row: { paddingHorizontal: space.page, paddingBottom: 10 } });

const ON_SCREEN_KEYBOARD = Platform.select({
  native: { keyboardDismissMode: 'on-drag', keyboardShouldPersistTaps: 'handled' } as const,
});

const keyOf = ({ id }: Activity) => String(id);
const renderRow = ({ item }: { item: Activity }) => (
  <View style={styles.row}>
    <ActivityCard activity={item} />
  </View>
);

/** Goes back to the top when `selection` changes, but not when the games themselves are refreshed. */
export const ActivityList = memo(function ActivityList({
  activities,
  selection,
}: {
  activities: Activity[];
  selection: string;
}) {
  const list = useRef<LegendListRef>(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [selection]);
  return (
    <LegendList
      ref={list}
      data={activities}
      keyExtractor={keyOf}
      renderItem={renderRow}
      recycleItems
      estimatedItemSize={84}
      {...ON_SCREEN_KEYBOARD}
      style={{ flex: 1 }}
    />
  );
});
