import { useTranslation } from 'react-i18next';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import Working from '../../components/ui/Working.jsx';

// Stands in for figures that are not ready. Work that ends within one slice shows nothing.
export default function Counting({ error, progress }) {
  const { t } = useTranslation('overview');
  return error ? (
    <ErrorNotice error={error} />
  ) : (
    progress !== null && <Working progress={progress} label={t('counting')} />
  );
}
