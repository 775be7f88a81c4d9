import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { useLook } from '../../context/LookContext.jsx';
import {
  selectReadingProgress,
  selectSummingProgress,
} from '../../Store/readiness.js';
import ProgressBar from '../ui/ProgressBar.jsx';
import Text from '../ui/Text.jsx';

const PROGRESS_OF = {
  reading: selectReadingProgress,
  summing: selectSummingProgress,
};

// Shows progress in place of its children while a large fleet's older tests are read, or its assets summed up.
export default function UntilReady({ after, children = null }) {
  const { t } = useTranslation('readiness');
  const { tw } = useLook();
  const progress = useSelector(PROGRESS_OF[after]);
  if (progress === null) {
    return children;
  }
  return (
    <View
      style={tw`min-h-12 w-full max-w-72 grow justify-center gap-2 self-center`}
    >
      <Text size="sm" color="muted" style={tw`text-center`}>
        {t(after)}
      </Text>
      <ProgressBar progress={progress} label={t(after)} />
    </View>
  );
}
