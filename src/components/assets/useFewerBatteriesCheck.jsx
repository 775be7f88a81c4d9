import EyeOff from 'lucide-react-native/icons/eye-off';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { useFormat } from '../../context/LocaleContext.jsx';
import { describeFinding } from '../../present/findings.js';
import { hiddenFindings } from '../../Store/edits/bulkEdits.js';
import Dialog from '../ui/Dialog.jsx';
import { STATUS_ICONS } from '../ui/icons.js';
import RecordRow from '../ui/RecordRow.jsx';
import Rows from '../ui/Rows.jsx';
import { useQuestion } from '../ui/useQuestion.js';

const MOST_LISTED = 3;

function HiddenFinding({ finding, asset, standing, namesAsset }) {
  const { t } = useTranslation();
  const format = useFormat();
  const { tone, title, reading } = describeFinding(
    finding,
    { asset, standing },
    { t, format },
  );
  return (
    <RecordRow
      icon={STATUS_ICONS[finding.type]}
      tone={tone}
      title={namesAsset ? asset.name : title}
      detail={namesAsset ? title : reading}
    />
  );
}

// `await check.allows(assets, batteryCount)` is true unless that count would hide a finding and the user
// thinks better of it. Render `check.dialog`.
export function useFewerBatteriesCheck() {
  const { t } = useTranslation('assetForm');
  const store = useStore();
  const { question, ask } = useQuestion();

  async function allows(assets, batteryCount) {
    const hidden = await hiddenFindings(store.getState(), {
      assets,
      batteryCount,
      most: MOST_LISTED,
    });
    return (
      hidden.count === 0 || ask({ ...hidden, namesAsset: assets.length > 1 })
    );
  }

  const count = question?.count;
  const dialog = question && (
    <Dialog
      visible
      tone="warn"
      icon={EyeOff}
      title={t('hiding.title', { count })}
      body={t('hiding.body')}
      confirmLabel={t('hiding.confirm')}
      onConfirm={() => question.answer(true)}
      onClose={() => question.answer(false)}
    >
      <Rows>
        {question.first.map((each, index) => (
          <HiddenFinding
            key={index}
            namesAsset={question.namesAsset}
            {...each}
          />
        ))}
      </Rows>
    </Dialog>
  );
  return { allows, dialog };
}
