import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import { DIGEST_FREQUENCIES } from '../../../rules/accounts/digests.js';
import ChoiceList from '../../components/ui/ChoiceList.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Notice from '../../components/ui/Notice.jsx';
import Rows from '../../components/ui/Rows.jsx';
import SaveButton from '../../components/ui/SaveButton.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useServerData } from '../../hooks/useServerData.js';
import { loadDigest, saveDigest } from '../../Store/account/digest.js';
import { selectAccount } from '../../Store/account/session.js';

const OFF = 'off';

const isPaused = digest => Boolean(digest) && !digest.nextAt;

function DigestSheet({ data, error, reload, onClose }) {
  const { t } = useTranslation('digest');
  const dispatch = useDispatch();
  const { email } = useSelector(selectAccount);
  const [picked, setPicked] = useState(null);
  // Nothing is ticked until the server has said what is saved.
  const choice = picked ?? (data && (data.digest?.frequency ?? OFF));
  const save = useAction(async () => {
    await dispatch(saveDigest(choice === OFF ? null : choice));
    await reload();
    onClose();
  });
  const options = [...DIGEST_FREQUENCIES, OFF].map(value => ({
    value,
    title: t(`choices.${value}`),
    detail: value === OFF ? undefined : t(`when.${value}`),
  }));

  return (
    <Sheet
      visible
      title={t('title')}
      onClose={() => save.busy || onClose()}
      footer={<SaveButton action={save} disabled={!choice} />}
    >
      <Text color="muted">{t('lead', { replace: { email } })}</Text>
      {isPaused(data?.digest) && (
        <Notice title={t('paused')} body={t('pausedHint')} />
      )}
      {!data && !save.error && <ErrorNotice error={error} onRetry={reload} />}
      <Rows>
        <ChoiceList
          label={t('title')}
          options={options}
          value={choice}
          onChange={setPicked}
        />
      </Rows>
      <Text size="xs" color="muted">
        {t('note')}
      </Text>
    </Sheet>
  );
}

export default function DigestRow() {
  const { t } = useTranslation('digest');
  const format = useFormat();
  const loaded = useServerData(loadDigest);
  const [editing, setEditing] = useState(false);
  const digest = loaded.data?.digest;
  const paused = isPaused(digest);
  const subtitle = digest?.nextAt
    ? t('next', {
        choice: t(`choices.${digest.frequency}`),
        date: format.dayAndMonth(digest.nextAt),
      })
    : t(paused ? 'paused' : 'hint');

  return (
    <>
      <MenuRow
        icon={Mail}
        tone={paused ? 'warn' : undefined}
        title={t('title')}
        subtitle={subtitle}
        onPress={() => setEditing(true)}
      />
      {editing && <DigestSheet {...loaded} onClose={() => setEditing(false)} />}
    </>
  );
}
