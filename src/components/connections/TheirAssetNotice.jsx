import Link2 from 'lucide-react-native/icons/link-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectAssetCount } from '../../Store/fleet.js';
import { selectTheirAssets } from '../../Store/connections/sharing.js';
import { useIsAdmin } from '../account/useIsAdmin.js';
import Notice from '../ui/Notice.jsx';
import LinkSheet from './LinkSheet.jsx';
import { useSharerName } from './useSharerName.js';

// On the page of a connection's asset: whose it is, and a way to link it to one of ours.
export default function TheirAssetNotice({ asset }) {
  const { t } = useTranslation('sharing');
  const name = useSharerName(asset);
  const admin = useIsAdmin();
  const hasAssets = useSelector(selectAssetCount) > 0;
  const { ours } =
    useSelector(state =>
      selectTheirAssets(state, asset.sharedBy).find(
        ({ id }) => id === asset.id,
      ),
    ) ?? {};
  const [linking, setLinking] = useState(false);
  return (
    <>
      <Notice
        tone="info"
        icon={Link2}
        title={t('history:notices.sharedTitle', { name })}
        body={
          ours
            ? t('link.byLink', { name: ours.name })
            : t('history:notices.sharedBody')
        }
        action={
          admin &&
          hasAssets &&
          !ours && { label: t('link.action'), onPress: () => setLinking(true) }
        }
      />
      {linking && (
        <LinkSheet theirs={asset} onClose={() => setLinking(false)} />
      )}
    </>
  );
}
