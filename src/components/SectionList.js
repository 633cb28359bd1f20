import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useLayoutEffect, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '../theme/metrics';
import { CardSegment } from './CardList';
import { ScreenScrollView } from './ScreenScrollView';

// A prepended row, such as a new join request, must push the list down instead of arriving off-screen.
const VISIBLE_CONTENT_POSITION = { disabled: true };
// The space that stays visible between a focused search field and the keyboard.
const SEARCH_RESULTS_HEIGHT = 96;

function flattenSection(section) {
  const { key, itemType = key, header, items = [], footer } = section;
  return [
    header && { key, type: `${itemType}/header`, header },
    ...items.map((item, index) => ({ key: `${key}/${item.id}`, type: itemType, section, index })),
    footer && { key: `${key}/footer`, type: `${itemType}/footer`, section, index: items.length },
  ].filter(Boolean);
}

function renderRow({ item: { header, section, index } }) {
  if (header) {
    return header;
  }
  const { items = [], renderItem, footer, hasSeparateCards } = section;
  const content = index < items.length ? renderItem(items[index], index) : footer;
  const lastIndex = footer ? items.length : items.length - 1;
  return hasSeparateCards ? (
    <View style={styles.separateCard}>{content}</View>
  ) : (
    <CardSegment isFirst={index === 0} isLast={index === lastIndex}>
      {content}
    </CardSegment>
  );
}

/**
 * A layout event can arrive after the list has shrunk. FlashList's handler of that render then throws, because
 * its index is out of bounds, so the event goes to the cell's current handler, if it is still mounted.
 */
function ListCell({ ref, style, onLayout, children }) {
  const onLayoutRef = useRef(null);
  useLayoutEffect(() => {
    onLayoutRef.current = onLayout;
    return () => {
      onLayoutRef.current = null;
    };
  }, [onLayout]);

  return (
    <View ref={ref} style={style} onLayout={event => onLayoutRef.current?.(event)}>
      {children}
    </View>
  );
}

/**
 * A virtualized list of `{ key, header, items, renderItem, footer, itemType, hasSeparateCards }` sections. Each
 * item has an `id`. A section's items and `footer` share one card unless `hasSeparateCards` is set. Sections with
 * the same `itemType` recycle each other's rows. Falsy sections are skipped. `ref` has `scrollToSection(key)`.
 */
export function SectionList({ ref, sections, bottomPadding, ...listProps }) {
  const insets = useSafeAreaInsets();
  // A covered list can measure as 0 wide, which would collapse the rows that arrive in the meantime.
  const rowStyle = { width: useWindowDimensions().width - 2 * SPACING.md };
  const rows = sections.filter(Boolean).flatMap(flattenSection);
  const listRef = useRef(null);
  const isMotionReduced = useReducedMotion();
  useImperativeHandle(ref, () => ({
    scrollToSection: key =>
      listRef.current.scrollToIndex({
        index: rows.findIndex(row => row.key === key),
        animated: !isMotionReduced,
      }),
  }));

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={rowInfo => <View style={rowStyle}>{renderRow(rowInfo)}</View>}
      CellRendererComponent={ListCell}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      maintainVisibleContentPosition={VISIBLE_CONTENT_POSITION}
      renderScrollComponent={ScreenScrollView}
      bottomOffset={SEARCH_RESULTS_HEIGHT}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={{
        paddingHorizontal: SPACING.md,
        paddingBottom: bottomPadding ?? insets.bottom + SPACING.md,
      }}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  separateCard: { paddingBottom: SPACING.sm },
});
