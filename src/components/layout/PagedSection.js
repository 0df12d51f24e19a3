import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import QueryContent from '../feedback/QueryContent';
import {
  Button,
  FieldMessage,
  ListCard,
  ListRow,
  SectionTitle,
  SkeletonCards,
} from '../ui';

/**
 * The items of a usePagedQuery `query` as one part of a scrollable Screen, where a button loads the
 * next page. `emptyRow` holds ListRow props.
 */
const PagedSection = ({ title, query, emptyRow, renderItem }) => {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle title={title} />
      <QueryContent query={query} skeleton={<SkeletonCards count={1} />}>
        {({ items }) =>
          items.length > 0 ? (
            items.map(item => (
              <Fragment key={item.id}>{renderItem(item)}</Fragment>
            ))
          ) : (
            <ListCard>
              <ListRow tone="neutral" {...emptyRow} />
            </ListCard>
          )
        }
      </QueryContent>
      {query.isFetchNextPageError && (
        <FieldMessage error={query.error.message} />
      )}
      {query.hasNextPage && (
        <Button
          label={t('actions.showMore')}
          variant="neutral"
          size="compact"
          isBusy={query.isFetchingNextPage}
          onPress={query.fetchNextPage}
        />
      )}
    </>
  );
};

export default PagedSection;
