import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useLook } from '../../../context/LookContext.jsx';
import Text from '../../ui/Text.jsx';
import { useAnnouncement } from '../../ui/useAnnouncement.js';
import KindChips from '../KindChips.jsx';

export default function KindField({ form, scroll }) {
  const { t } = useTranslation('assetForm');
  const { tw } = useLook();
  useAnnouncement(form.asksKind && t('kindNotInVin'));
  return (
    <View style={tw`gap-1.5`}>
      <Text weight="semibold">{t('kind')}</Text>
      {form.asksKind && <Text color="muted">{t('kindNotInVin')}</Text>}
      <KindChips
        scroll={scroll}
        value={form.values.kind}
        onChange={kind => form.choose('kind', kind)}
      />
    </View>
  );
}
