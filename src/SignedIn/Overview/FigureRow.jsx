import RecordRow from '../../components/ui/RecordRow.jsx';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';

// A row that ends in its figure.
export default function FigureRow({ figure, unit, ...row }) {
  const format = useFormat();
  const trailing = (
    <Text>
      <Text size="lg" weight="bold">
        {format.integer(figure)}
      </Text>
      {unit && ` ${unit}`}
    </Text>
  );
  return <RecordRow chevron={false} trailing={trailing} {...row} />;
}
