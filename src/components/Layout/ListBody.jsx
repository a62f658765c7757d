import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import { FlashList } from '@shopify/flash-list';
import PropTypes from 'prop-types';
import { styles } from '../../styles/layout.styles';

// Without this, FlashList anchors to the first visible row and hides entries added above it.
const NO_SCROLL_ANCHORING = { disabled: true };

const getItemKey = (item) => String(item.id);

const ItemSeparator = () => <View style={styles.listSeparator} />;

/**
 * A virtualized list of `items`, each with an `id`, below an optional `header`.
 * It scrolls to the top when `scrollResetKey` changes.
 */
const ListBody = ({ items, renderItem, header, emptyState, scrollResetKey, onEndReached }) => {
  const listRef = useRef(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [scrollResetKey]);

  return (
    <FlashList
      ref={listRef}
      data={items}
      keyExtractor={getItemKey}
      renderItem={({ item, index }) => renderItem(item, index)}
      ItemSeparatorComponent={ItemSeparator}
      ListHeaderComponent={header && <View style={styles.listHeader}>{header}</View>}
      ListEmptyComponent={emptyState}
      contentContainerStyle={styles.listContent}
      maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      onEndReached={onEndReached}
    />
  );
};

ListBody.propTypes = {
  items: PropTypes.array.isRequired,
  renderItem: PropTypes.func.isRequired,
  header: PropTypes.node,
  emptyState: PropTypes.element,
  scrollResetKey: PropTypes.string,
  onEndReached: PropTypes.func,
};

export default ListBody;
