import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { SCOPES } from '../../../../rules/accounts/shares.js';
import ChoiceList from '../../../components/ui/ChoiceList.jsx';
import Rows from '../../../components/ui/Rows.jsx';
import { selectAssetCount } from '../../../Store/fleet.js';
import { selectNeedsFleetTools } from '../../../Store/fleetTools.js';

// Children show under "Chosen groups", which someone with one asset is not offered.
export default function ScopeChoice({ value, onChange, children }) {
  const { t } = useTranslation('sharing');
  const isFleet = useSelector(selectNeedsFleetTools);
  const hasOneAsset = useSelector(selectAssetCount) === 1;
  const details = {
    groups: value !== 'groups' && t('choice.groups.detail'),
    all: t(isFleet ? 'choice.all.detail' : 'choice.allOfFew'),
    none: t('choice.none.detail'),
  };
  const offersGroups = isFleet || !hasOneAsset || value === 'groups';
  return (
    <Rows>
      <ChoiceList
        label={t('choice.titleUnnamed')}
        value={value}
        onChange={onChange}
        options={SCOPES.filter(scope => scope !== 'groups' || offersGroups).map(
          scope => ({
            value: scope,
            title: t(`choice.${scope}.title`),
            detail: details[scope],
            more: scope === 'groups' && children,
          }),
        )}
      />
    </Rows>
  );
}
