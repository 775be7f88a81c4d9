import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isSample } from '../../../rules/samples.js';
import { useDiscardKept } from '../../components/tests/useDiscardKept.js';
import Button from '../../components/ui/Button.jsx';
import Card from '../../components/ui/Card.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { readingOf, selectKeptTests } from '../../Store/account/keptTests.js';
import {
  isJustKept,
  saveKeptTest,
  selectKnowsEveryTest,
} from '../../Store/account/keptTestSaving.js';

// One that was just kept saves itself, and shows only if that fails. An older one asks.
function KeptTest({ kept }) {
  const { t } = useTranslation('firstSteps');
  const { tw } = useLook();
  const format = useFormat();
  const dispatch = useDispatch();
  const toast = useToast();
  const [savesItself] = useState(() => isJustKept(kept, Date.now()));
  const discard = useDiscardKept();
  const save = useAction(async () => {
    const isNew = await dispatch(saveKeptTest(kept));
    toast({ message: t(isNew ? 'capture:review.saved' : 'kept.alreadySaved') });
  });

  const onShown = useEffectEvent(() => savesItself && save.run());
  useEffect(() => {
    onShown();
  }, []);

  if (savesItself && !save.error) {
    return null;
  }
  return (
    <Card>
      <View style={tw`gap-1`}>
        <Text role="heading" aria-level={2} size="md" weight="semibold">
          {t(isSample(readingOf(kept)) ? 'kept.askSample' : 'kept.ask')}
        </Text>
        <Text color="muted">
          {t('kept.readOn', { date: format.dateAndTime(kept.readMs) })}
        </Text>
      </View>
      <ErrorNotice error={save.error ?? discard.error} />
      <View style={tw`flex-row flex-wrap gap-2`}>
        <Button
          variant="secondary"
          label={t('kept.discard')}
          disabled={save.busy}
          onPress={() => discard.run([kept])}
          style={tw`shrink grow`}
        />
        <Button
          label={t('common:save')}
          busy={save.busy}
          onPress={save.run}
          style={tw`shrink grow`}
        />
      </View>
    </Card>
  );
}

// The tests that were kept on this phone with "Sign in to save".
export default function KeptTests() {
  const tests = useSelector(selectKeptTests);
  const isReady = useSelector(selectKnowsEveryTest);
  return isReady
    ? tests.map(kept => <KeptTest key={kept.id} kept={kept} />)
    : null;
}
