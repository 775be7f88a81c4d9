import RecordRow from '../../components/ui/RecordRow.jsx';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';

// A row that ends in its figure. A screen reader says the figure straight after the title.
export default function FigureRow({ figure, unit, ...row }) {
  const number = useFormat().integer(figure);
  const after = unit ? ` ${unit}` : '';
  const trailing = (
    <Text>
      <Text size="lg" weight="bold">
        {number}
      </Text>
      {after}
    </Text>
  );
  return (
    <RecordRow
      aria-label={`${row.title}: ${number}${after}. ${row.detail}`}
      chevron={false}
      trailing={trailing}
      {...row}
    />
  );
}
