import { useMemo } from "react";
import { View } from "react-native";

import { createUseStyles } from "../../styles";
import { Column, Divider } from "./Layout";
import { SectionHeader } from "./SectionHeader";
import { VirtualList } from "./VirtualList";

const getItemId = (item) => item.id;
// Rows that sync in above the first one must appear, not push the scroll position down.
const SCROLL_ANCHORING = { disabled: true };

function flattenSections(sections, getKey) {
  return sections
    .filter((section) => section.items.length > 0)
    .flatMap((section) => {
      const sectionKey = section.key ?? section.title ?? "";
      const rows = section.items.map((item, index) => ({
        type: "row",
        key: `${sectionKey}:${getKey(item)}`,
        item,
        index,
        section,
        isLast: index === section.items.length - 1,
      }));
      return section.title ? [{ type: "header", key: sectionKey, section }, ...rows] : rows;
    });
}

/**
 * A virtualised list that draws each section as one card. Takes `items`, or `sections` of
 * `{ key, title, detail, items }`. Other props go to FlashList.
 */
export function CardList({
  items,
  sections,
  renderItem,
  getKey = getItemId,
  header,
  footer,
  empty,
  sectionVariant,
  ...listProps
}) {
  const styles = useStyles();
  const entries = useMemo(
    () => flattenSections(sections ?? [{ items: items ?? [] }], getKey),
    [sections, items, getKey],
  );

  function renderEntry({ item: { type, item, index, section, isLast } }) {
    if (type === "header") {
      return (
        <View style={styles.block}>
          <SectionHeader title={section.title} detail={section.detail} variant={sectionVariant} />
        </View>
      );
    }
    return (
      <View style={isLast && styles.block}>
        <View style={[styles.row, index === 0 && styles.firstRow, isLast && styles.lastRow]}>
          {renderItem(item, index, section)}
          {!isLast && <Divider />}
        </View>
      </View>
    );
  }

  return (
    <VirtualList
      data={entries}
      renderItem={renderEntry}
      keyExtractor={(entry) => entry.key}
      getItemType={(entry) => entry.type}
      ListHeaderComponent={header ? <Column style={styles.block}>{header}</Column> : null}
      ListFooterComponent={footer ? <Column>{footer}</Column> : null}
      ListEmptyComponent={empty}
      contentContainerStyle={entries.length > 0 ? styles.content : styles.emptyContent}
      maintainVisibleContentPosition={SCROLL_ANCHORING}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onEndReachedThreshold={1}
      {...listProps}
    />
  );
}

const useStyles = createUseStyles(({ colors, radii, spacing }) => ({
  content: { paddingHorizontal: spacing.page, paddingBottom: spacing.xxl },
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.page, paddingBottom: spacing.xxl },
  block: { paddingBottom: spacing.md },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  firstRow: {
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    paddingBottom: spacing.xxs,
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
}));
