import Ticket from 'lucide-react-native/icons/ticket';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { readInviteCode } from '../../../rules/accounts/joinCodes.js';
import { AppError } from '../../../rules/support/appError.js';
import { useTotals } from '../../components/account/useTotals.js';
import AwaitingServer from '../../components/ui/AwaitingServer.jsx';
import Button from '../../components/ui/Button.jsx';
import ChoiceList from '../../components/ui/ChoiceList.jsx';
import Dialog from '../../components/ui/Dialog.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import FormField from '../../components/ui/FormField.jsx';
import Rows from '../../components/ui/Rows.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import Text from '../../components/ui/Text.jsx';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import {
  moveToTeam,
  selectLeavingOutcome,
} from '../../Store/account/membership.js';
import { selectOrganization } from '../../Store/account/session.js';
import WhatLeavingDoes from './WhatLeavingDoes.jsx';

function RecordsChoice({ name, records, ...choice }) {
  const { t } = useTranslation('membership');
  return (
    <>
      <SectionTitle spaced>{t('join.records')}</SectionTitle>
      <Text color="muted">{t('join.closes', { name, records })}</Text>
      <Rows>
        <ChoiceList
          label={t('join.records')}
          options={['bring', 'erase'].map(value => ({
            value,
            title: t(`join.${value}.title`),
            detail: t(`join.${value}.detail`),
          }))}
          {...choice}
        />
      </Rows>
    </>
  );
}

export default function JoinTeamScreen() {
  const { t } = useTranslation('membership');
  const dispatch = useDispatch();
  const toast = useToast();
  const { name } = useSelector(selectOrganization);
  const alone = useSelector(selectLeavingOutcome) === 'endsOrganization';
  const { totals, text: records, error, reload } = useTotals();
  const mustChoose = alone && totals?.tests + totals?.assets > 0;
  const [choice, setChoice] = useState(null);
  const [confirming, setConfirming] = useState(false);
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { code: '' },
  });
  useHeader({ title: t('join.title') });

  async function move(how) {
    const code = readInviteCode(getValues('code')).value;
    const team = await dispatch(moveToTeam(code, how));
    toast({ message: t('join.done', { name: team.name }) });
  }

  const join = useAction(
    handleSubmit(() => {
      if (mustChoose && !choice) {
        throw new AppError('records_not_chosen');
      }
      return mustChoose && choice === 'erase'
        ? setConfirming(true)
        : move(alone ? 'bring' : 'leave');
    }),
  );

  function choose(value) {
    join.clearError();
    setChoice(value);
  }

  if (alone && !totals) {
    return (
      <AwaitingServer
        title={t('join.unavailable')}
        error={error}
        onRetry={reload}
      />
    );
  }
  return (
    <Screen
      footer={
        <>
          <ErrorNotice error={join.error} />
          <Button
            label={t('join.action')}
            busy={join.busy}
            onPress={join.run}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="code"
        rule={readInviteCode}
        icon={Ticket}
        label={t('signIn:organization.invite')}
        hint={t('join.codeHint')}
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="done"
      />
      {mustChoose && (
        <RecordsChoice
          name={name}
          records={records}
          value={choice}
          onChange={choose}
        />
      )}
      {alone && !mustChoose && (
        <Text color="muted">{t('join.closesEmpty', { name })}</Text>
      )}
      {!alone && <WhatLeavingDoes name={name} />}
      <Dialog
        visible={confirming}
        tone="bad"
        icon={Trash}
        title={t('join.erase.question', { records })}
        body={t('join.erase.warning')}
        confirmLabel={t('join.erase.confirm')}
        onConfirm={() => move('erase')}
        onClose={() => setConfirming(false)}
      />
    </Screen>
  );
}
