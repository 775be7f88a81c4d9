import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'react-redux';
import { dotted } from '../../../rules/words/dotted.js';
import { vehicleText } from '../../present/wording.js';
import { assetsMatching } from '../../Store/assets.js';
import { kindIcon } from '../ui/icons.js';
import { modalGone } from '../ui/modalGone.js';
import PickerSheet from '../ui/PickerSheet.jsx';
import MergeDialog from './MergeDialog.jsx';

const TELLING_FIELDS = ['vin', 'plate', 'serial', 'name'];

const sameField = (asset, other) =>
  TELLING_FIELDS.find(field => asset[field] && asset[field] === other[field]);

// The other assets that match the search, likely duplicates first.
function othersMatching(state, asset, query) {
  const others = assetsMatching(state, query).filter(
    other => other.id !== asset.id,
  );
  const likely = others.filter(other => sameField(asset, other));
  return [...new Set(likely.concat(others))];
}

function optionOf(asset, other, t) {
  const same = sameField(asset, other);
  return {
    value: other.id,
    title: other.name,
    subtitle: dotted([
      same && t(`merge.same.${same}`),
      vehicleText(other),
      other.plate ?? other.vin ?? other.serial,
    ]),
    icon: kindIcon(other.kind),
    tone: same ? 'info' : 'neutral',
  };
}

// Asks which asset this one duplicates, and merges the two. Mount it only while it is open.
export default function MergeSheet({ asset, onClose }) {
  const { t } = useTranslation('deleted');
  const store = useStore();
  const [step, setStep] = useState('picking');
  const [otherId, setOtherId] = useState(null);

  useEffect(() => {
    if (step === 'closed') {
      onClose();
    }
  }, [step, onClose]);

  async function confirm(id) {
    setOtherId(id);
    setStep('picked');
    await modalGone();
    setStep('confirming');
  }

  return step === 'confirming' ? (
    <MergeDialog asset={asset} otherId={otherId} onClose={onClose} />
  ) : (
    <PickerSheet
      visible={step === 'picking'}
      title={t('merge.pick', { name: asset.name })}
      searchPlaceholder={t('home:searchHint')}
      options={query => othersMatching(store.getState(), asset, query)}
      optionOf={other => optionOf(asset, other, t)}
      onPick={confirm}
      onClose={() => setStep('closed')}
    />
  );
}
