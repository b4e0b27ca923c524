import type { ReactElement } from 'react';
import { FlatList, StyleSheet, type ListRenderItem } from 'react-native';
import { spacing } from '../../constants/theme';
import { selectStorageStatus } from '../../store/deviceSlice';
import { useAppSelector } from '../../hooks/useAppStore';
import { useRuntime } from '../../hooks/useRuntime';
import { AppText } from '../common/AppText';
import { ErrorState } from '../common/ErrorState';
import { MAP_CREDIT } from './mapCredit';

/** Fills most phones; the list adds the rest in its next batch. */
const INITIAL_ROW_COUNT = 6;
/** In screen heights. Each mounted row holds decoded map tiles. */
const WINDOW_SIZE = 3;

interface ThumbnailListProps<Item> {
  items: readonly Item[];
  renderItem: ListRenderItem<Item>;
  header?: ReactElement | null;
  emptyState: ReactElement;
}

/** A virtualized list of stored routes or rides, with the credit for their thumbnails. */
export function ThumbnailList<Item extends { id: string }>({
  items,
  renderItem,
  header,
  emptyState,
}: ThumbnailListProps<Item>) {
  const runtime = useRuntime();
  const hasReadFailed = useAppSelector(selectStorageStatus) === 'readFailed';
  const errorState = (
    <ErrorState
      title="Can't read this list"
      message="The phone's storage didn't answer. Nothing has been deleted."
      onRetry={() => void runtime.retryStorage()}
    />
  );
  const credit = (
    <AppText variant="small" color="textMuted" align="center">
      Maps {MAP_CREDIT}
    </AppText>
  );
  return (
    <FlatList
      data={items}
      renderItem={renderItem}
      initialNumToRender={INITIAL_ROW_COUNT}
      windowSize={WINDOW_SIZE}
      ListHeaderComponent={header}
      ListEmptyComponent={hasReadFailed ? errorState : emptyState}
      ListFooterComponent={items.length > 0 ? credit : null}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
});
