import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import Field from './Field.jsx';
import IconButton from './IconButton.jsx';

export default function SearchBox({ value, onChangeText, placeholder, style }) {
  const { t } = useTranslation();
  return (
    <Field
      role="searchbox"
      aria-label={t('search')}
      icon={Search}
      value={value}
      onChangeText={onChangeText}
      placeholder={placeholder ?? t('search')}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      style={style}
      trailing={
        value ? (
          <IconButton
            icon={X}
            color="muted"
            label={t('clearSearch')}
            onPress={() => onChangeText('')}
          />
        ) : null
      }
    />
  );
}
