import Battery from 'lucide-react-native/icons/battery';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import Button from '../../components/ui/Button.jsx';
import Rows from '../../components/ui/Rows.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import Text from '../../components/ui/Text.jsx';
import { ratingText } from '../../present/overviewWords.js';
import FigureRow from './FigureRow.jsx';

const SHOWN_AT_FIRST = 5;

export default function Orders({ overview, now: today, onOpen }) {
  const { t } = useTranslation('overview');
  const [showsAll, setShowsAll] = useState(false);
  const { orders, span } = overview;
  const shown = showsAll ? orders : orders.slice(0, SHOWN_AT_FIRST);

  function detailOf({ now, soon }) {
    const needed = t(span.asOf === today ? 'orders.now' : 'orders.then', {
      count: now.length,
    });
    const key = now.length > 0 ? 'orders.andSoon' : 'orders.soon';
    return soon.length > 0 ? t(key, { needed, count: soon.length }) : needed;
  }

  return (
    <>
      <SectionTitle>{t('orders.title')}</SectionTitle>
      {orders.length === 0 && <Text color="muted">{t('orders.none')}</Text>}
      <Rows>
        {shown.map(order => (
          <FigureRow
            key={order.rating}
            icon={Battery}
            title={ratingText(t, order.rating)}
            detail={detailOf(order)}
            figure={order.now.length + order.soon.length}
            onPress={() => onOpen({ kind: 'order', rating: order.rating })}
          />
        ))}
        {shown.length < orders.length && (
          <Button
            variant="quiet"
            label={t('orders.showAll', { count: orders.length })}
            onPress={() => setShowsAll(true)}
          />
        )}
      </Rows>
    </>
  );
}
