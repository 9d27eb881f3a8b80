import { LegendList, type LegendListRef } from '@legendapp/list/react-native';
import { memo, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Activity } from '@daily-play/domain/api/shapes';
import { space } from '../../ui/theme';
import { GameCard } from '../activity/game-card';

const styles = StyleSheet.create({ row: { paddingHorizontal: space.page, paddingBottom: 10 } });

const keyOf = ({ id }: Activity) => String(id);
const renderRow = ({ item }: { item: Activity }) => (
  <View style={styles.row}>
    <GameCard activity={item} />
  </View>
);

/** Goes back to the top when `selection` changes, but not when the games themselves are refreshed. */
export const GameList = memo(function GameList({
  games,
  selection,
}: {
  games: Activity[];
  selection: string;
}) {
  const list = useRef<LegendListRef>(null);
  useEffect(() => void list.current?.scrollToOffset({ offset: 0, animated: false }), [selection]);
  return (
    <LegendList
      ref={list}
      data={games}
      keyExtractor={keyOf}
      renderItem={renderRow}
      recycleItems
      estimatedItemSize={84}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      style={{ flex: 1 }}
    />
  );
});
