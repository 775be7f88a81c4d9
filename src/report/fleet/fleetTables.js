import { namedAuthors, ratingText } from '../../present/overviewWords.js';
import { table } from '../parts/table.js';

const MOST_CODES = 4;

function codesText({ now, soon }, codes) {
  const known = [...now, ...soon]
    .map(({ asset, position }) => codes.get(asset)[position])
    .filter(Boolean);
  const all = [...new Set(known)];
  return (
    all.length > MOST_CODES ? [...all.slice(0, MOST_CODES), '…'] : all
  ).join(', ');
}

export function ordersTable({ overview, codes }, context) {
  const { t, format } = context;
  const heading = key => t(`fleetReport:columns.${key}`);
  return table(
    {
      heading: t('overview:orders.title'),
      caption: t('fleetReport:estimate'),
      columns: [
        { heading: t('battery:battery'), share: 1 },
        { heading: heading('code'), share: 1 },
        { heading: heading('now'), kind: 'name', width: 90 },
        { heading: heading('soon'), width: 160 },
      ],
      rows: overview.orders.map(order => ({
        cells: [
          ratingText(t, order.rating),
          codesText(order, codes),
          format.integer(order.now.length),
          order.soon.length > 0
            ? t('fleetReport:about', { count: order.soon.length })
            : '–',
        ],
      })),
      keepWhole: true,
    },
    context,
  );
}

const AUTHOR_FIGURES = ['tests', 'assets', 'failed', 'replaced'];

export function authorsTable({ overview, issuer }, context) {
  const { t, format } = context;
  // A member's address is not for customers.
  const nameOf = member => member?.displayName;
  const authors = namedAuthors(overview.authors, { ...issuer, nameOf }, t);
  return table(
    {
      heading: t('overview:authors.title'),
      columns: [
        { heading: t('report:technician'), share: 1 },
        ...AUTHOR_FIGURES.map(figure => ({
          heading: t(`overview:work.${figure}`),
          width: 110,
        })),
      ],
      rows: authors.map(author => ({
        cells: [
          author.name,
          ...AUTHOR_FIGURES.map(figure => format.integer(author[figure])),
        ],
      })),
    },
    context,
  );
}
