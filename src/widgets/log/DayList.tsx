import { useScrollToTop } from '@react-navigation/native';
import { useEffect, useRef, type ReactElement } from 'react';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import type { TimelineDay } from '../../features/records/timeline';
import { CONTENT_COLUMN, TOAST_CLEARANCE } from '../../shared/theme/metrics';
import { DayGroup } from './DayGroup';

const getDayKey = (day: TimelineDay): string => day.date;

const renderDay = ({ item }: ListRenderItemInfo<TimelineDay>): ReactElement => (
  <View style={styles.item}>
    <DayGroup day={item} />
  </View>
);

type DayListProps = {
  /** Newest first. */
  days: readonly TimelineDay[];
  /** The list scrolls to its top whenever this value changes. */
  filterKey: string;
  header: ReactElement | null;
  emptyState: ReactElement;
};

export const DayList = ({ days, filterKey, header, emptyState }: DayListProps): ReactElement => {
  const listRef = useRef<FlatList<TimelineDay>>(null);
  useScrollToTop(listRef);
  useEffect(() => listRef.current?.scrollToOffset({ offset: 0, animated: false }), [filterKey]);

  return (
    <FlatList
      ref={listRef}
      data={days}
      keyExtractor={getDayKey}
      renderItem={renderDay}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      initialNumToRender={6}
      maxToRenderPerBatch={6}
      windowSize={5}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
};

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, paddingBottom: TOAST_CLEARANCE },
  item: { paddingBottom: 8 },
});
