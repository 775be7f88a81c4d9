import CopyPlus from 'lucide-react-native/icons/copy-plus';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Button from '../../components/ui/Button.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import { useLook } from '../../context/LookContext.jsx';

export default function RoundControls({
  progress,
  scanner,
  isRetest,
  onFinish,
}) {
  const { t } = useTranslation('rounds');
  const { tw } = useLook();
  const { position, batteries, scans } = progress;
  const lastPosition = scans.at(-1)?.position;
  const controls = [
    {
      label: t('retest'),
      disabled: !lastPosition || lastPosition === position,
      onPress: () => scanner.goTo(lastPosition),
    },
    { label: t(isRetest ? 'keep' : 'skip'), onPress: scanner.skip },
    { label: t('finish'), disabled: scans.length === 0, onPress: onFinish },
  ];
  return (
    <View style={tw`gap-2`}>
      <ErrorNotice error={scanner.error} onRetry={scanner.retry} />
      {scanner.offer ? (
        <Button icon={CopyPlus} variant="onCamera" {...scanner.offer} />
      ) : null}
      {batteries.length > 1 && (
        <View style={tw`flex-row flex-wrap gap-2`}>
          {controls.map((control, index) => (
            <Button
              key={index}
              variant="onCamera"
              style={tw`min-w-[30%] grow px-1`}
              {...control}
            />
          ))}
        </View>
      )}
    </View>
  );
}
