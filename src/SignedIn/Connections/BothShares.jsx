import { useNavigation } from '@react-navigation/native';
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { dotted } from '../../../rules/words/dotted.js';
import { useIsAdmin } from '../../components/account/useIsAdmin.js';
import RecordRow from '../../components/ui/RecordRow.jsx';
import Rows from '../../components/ui/Rows.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import { selectTheirAssets } from '../../Store/connections/sharing.js';
import ChooseShareSheet from './ChooseShareSheet.jsx';
import CoveredAssets from './share/CoveredAssets.jsx';
import { useShareCounts } from './share/useShareCounts.js';
import { useShareTexts } from './useShareTexts.js';

// An admin changes it, and a technician sees which assets it covers.
function OurShare({ connection, title }) {
  const { t } = useTranslation('sharing');
  const admin = useIsAdmin();
  const { share } = connection;
  const counts = useShareCounts(share);
  const [isOpen, setOpen] = useState(false);
  const close = () => setOpen(false);
  const facts = [
    share !== 'none' && t('ours.count', counts),
    admin && t('ours.change'),
  ];
  return (
    <>
      <RecordRow
        icon={ArrowUpRight}
        tone={share ? 'info' : 'warn'}
        title={title}
        detail={share ? dotted(facts) : t('ours.unchosenDetail')}
        onPress={admin || counts.seen > 0 ? () => setOpen(true) : undefined}
      />
      {isOpen && admin && (
        <ChooseShareSheet
          step="change"
          connection={connection}
          onClose={close}
        />
      )}
      <Sheet
        visible={isOpen && !admin}
        tall
        scroll={false}
        title={t('choice.listTitle')}
        onClose={close}
      >
        <CoveredAssets share={share} onDone={close} />
      </Sheet>
    </>
  );
}

function TheirShare({ connection: { id: connectionId }, title }) {
  const { t } = useTranslation('sharing');
  const navigation = useNavigation();
  const assets = useSelector(state => selectTheirAssets(state, connectionId));
  const joined = assets.filter(({ ours }) => ours).length;
  const facts = [
    t('assetList:count', { count: assets.length }),
    joined > 0 && t('theirs.joined', { count: joined }),
  ];
  return (
    <RecordRow
      icon={ArrowDownLeft}
      tone="info"
      title={title}
      {...(assets.length > 0 && {
        detail: dotted(facts),
        onPress: () => navigation.navigate('TheirAssets', { connectionId }),
      })}
    />
  );
}

export default function BothShares({ connection }) {
  const { ours, theirs } = useShareTexts(connection);
  return (
    <Rows>
      <OurShare connection={connection} title={ours} />
      <TheirShare connection={connection} title={theirs} />
    </Rows>
  );
}
