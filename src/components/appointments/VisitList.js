import { useRef, useState } from 'react';
import { View } from 'react-native';
import useReducedMotion from '../../hooks/useReducedMotion';
import { PagedList, useContentInsets } from '../layout';
import VisitCard from './VisitCard';

/** The visits of `query`, of which at most one shows its actions. It opens at `highlightedId`. */
const VisitList = ({ query, highlightedId, emptyMessage, onAction }) => {
  const insets = useContentInsets();
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const [activeRow, setActiveRow] = useState(null);
  const highlightedIndex = query.data?.items.findIndex(
    ({ id }) => id === highlightedId,
  );

  const scrollAboveTabBar = (index, rowHeight) => {
    const list = listRef.current;
    // A layout event can arrive after its row was removed.
    const rowLayout = list?.getLayout(index);
    if (!rowLayout) {
      return;
    }
    const rowTop = list.getFirstItemOffset() + rowLayout.y;
    const visibleHeight = list.getWindowSize().height - insets.bottom;
    const offset = rowTop - Math.max(0, visibleHeight - rowHeight);
    if (offset > list.getAbsoluteLastScrollOffset()) {
      list.scrollToOffset({ offset, animated: !isMotionReduced });
    }
  };

  const renderVisit = ({ item, index }) => {
    const mode = item.id === activeRow?.id ? activeRow.mode : 'collapsed';
    return (
      <View
        // A recycled row must not keep another visit's swipe offset.
        key={item.id}
        onLayout={({ nativeEvent }) =>
          mode === 'expanded' &&
          scrollAboveTabBar(index, nativeEvent.layout.height)
        }
      >
        <VisitCard
          appointment={item}
          mode={mode}
          isHighlighted={item.id === highlightedId && !activeRow}
          onModeChange={newMode => setActiveRow({ id: item.id, mode: newMode })}
          onAction={onAction}
        />
      </View>
    );
  };

  return (
    <PagedList
      ref={listRef}
      query={query}
      emptyMessage={emptyMessage}
      initialScrollIndex={highlightedIndex > 0 ? highlightedIndex : undefined}
      renderItem={renderVisit}
    />
  );
};

export default VisitList;
