import { useState } from 'react';
import { PagedList } from '../layout';
import VisitCard from './VisitCard';

/** The visits of `query`, of which at most one shows its actions. It opens at `highlightedId`. */
const VisitList = ({ query, highlightedId, emptyMessage, onAction }) => {
  const [activeRow, setActiveRow] = useState(null);
  const highlightedIndex = query.data?.items.findIndex(
    ({ id }) => id === highlightedId,
  );

  return (
    <PagedList
      query={query}
      emptyMessage={emptyMessage}
      initialScrollIndex={highlightedIndex > 0 ? highlightedIndex : undefined}
      renderItem={({ item }) => (
        <VisitCard
          // A recycled row must not keep another visit's swipe offset.
          key={item.id}
          appointment={item}
          mode={item.id === activeRow?.id ? activeRow.mode : 'collapsed'}
          isHighlighted={item.id === highlightedId && !activeRow}
          onModeChange={mode => setActiveRow({ id: item.id, mode })}
          onAction={onAction}
        />
      )}
    />
  );
};

export default VisitList;
