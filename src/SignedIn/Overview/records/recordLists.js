import { withSectionTitles } from '../../../components/ui/withSectionTitles.js';
import { ratingText } from '../../../present/overviewWords.js';
import { sortedByName } from '../../../Store/records/byName.js';
import AssetThenRow from './AssetThenRow.jsx';
import CountedTestRow from './CountedTestRow.jsx';
import OrderRow from './OrderRow.jsx';

const sortedBy = (items, valueOf) =>
  [...items].sort((one, other) => valueOf(one) - valueOf(other));

const inTwoSections = ([firstTitle, first], [secondTitle, second]) =>
  withSectionTitles([...first, ...second], (item, index) =>
    index < first.length ? firstTitle : secondTitle,
  );

const withIds = batteries =>
  batteries.map(each => ({ ...each, id: `${each.asset.id} ${each.position}` }));

// The list behind each kind of figure. `params` are those of the route OverviewRecords.
export const RECORD_LISTS = {
  assets: {
    title: ({ figure }, t) => t(`records.${figure}`),
    items: ({ assets }, { figure }) => sortedByName(assets[figure]),
    Row: AssetThenRow,
  },
  onTime: {
    title: (params, t) => t('records.timeliness'),
    items: ({ assets }, params, t) =>
      inTwoSections(
        ...['late', 'onTime'].map(name => [
          t(`records.${name}`, { count: assets[name].length }),
          sortedByName(assets[name]),
        ]),
      ),
    Row: AssetThenRow,
  },
  work: {
    title: ({ author }, t) => author?.name ?? t('records.work'),
    items: ({ work }, { figure, author }) =>
      sortedBy(
        work[figure].filter(
          ({ authorId }) => !author || authorId === author.id,
        ),
        ({ time }) => -time,
      ),
    Row: CountedTestRow,
  },
  lives: {
    title: (params, t) => t('life.title'),
    items: ({ lives }) => sortedBy(lives, ({ months }) => months),
    Row: CountedTestRow,
  },
  order: {
    title: ({ rating }, t) => ratingText(t, rating),
    items({ orders }, { rating }, t) {
      const { now = [], soon = [] } =
        orders.find(order => order.rating === rating) ?? {};
      return inTwoSections(
        [t('work.failed'), withIds(now)],
        [t('records.soon'), withIds(sortedBy(soon, each => each.limitTime))],
      );
    },
    Row: OrderRow,
  },
};
