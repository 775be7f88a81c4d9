import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector, useStore } from 'react-redux';
import { dotted } from '../../../../rules/words/dotted.js';
import { kindIcon } from '../../../components/ui/icons.js';
import { ownerText } from '../../../present/rowSummaries.js';
import { vehicleText } from '../../../present/wording.js';
import { selectGroupById } from '../../../Store/groups.js';
import { selectAssetsInShare } from '../../../Store/connections/sharing.js';

// SheetList's props for the assets that a share covers.
export function useAssetRows(share) {
  const { t } = useTranslation('sharing');
  const { getState } = useStore();
  const [query, onSearch] = useState('');
  const items = useSelector(state => selectAssetsInShare(state, share, query));

  function rowOf(asset) {
    const name = selectGroupById(getState(), asset.groupId)?.name;
    return {
      icon: kindIcon(asset.kind),
      title: asset.name,
      detail: dotted([
        ownerText(asset) || vehicleText(asset),
        name && t('newGroup.inGroup', { name }),
      ]),
    };
  }
  return { items, rowOf, query, onSearch };
}
