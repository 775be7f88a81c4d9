import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/ui/Button.jsx';
import { useLook } from '../../context/LookContext.jsx';
import QuestionCard from './QuestionCard.jsx';

// A VIN that no asset has, while the attached one could be that vehicle.
export default function VinQuestion({ attachment }) {
  const { t } = useTranslation('review');
  const { tw } = useLook();
  const { name, vin } = attachment.saved;
  return (
    <QuestionCard
      waiting
      title={t('vin.question', { name })}
      detail={attachment.offeredVin}
    >
      <View style={tw`gap-2 px-3.5 pb-1.5 pt-3`}>
        <Button
          label={t(vin ? 'vin.correct' : 'vin.add', { name })}
          onPress={attachment.acceptVin}
        />
        <Button
          variant="secondary"
          label={t('vin.apart')}
          onPress={attachment.keepVinApart}
        />
        <Button
          variant="quiet"
          label={t('vin.drop')}
          onPress={attachment.dropVin}
        />
      </View>
    </QuestionCard>
  );
}
