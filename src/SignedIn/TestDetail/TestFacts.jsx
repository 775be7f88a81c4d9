import { useNavigation } from '@react-navigation/native';
import Barcode from 'lucide-react-native/icons/barcode';
import FileText from 'lucide-react-native/icons/file-text';
import MapPin from 'lucide-react-native/icons/map-pin';
import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { trendUpTo, wasCharged } from '../../../rules/history.js';
import Card from '../../components/ui/Card.jsx';
import CopyButton from '../../components/ui/CopyButton.jsx';
import { kindIcon } from '../../components/ui/icons.js';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { useSharerName } from '../../components/connections/useSharerName.js';
import { healthChangeText } from '../../present/healthChange.js';
import { batteryLabel } from '../../present/wording.js';
import { selectMember, selectMembers } from '../../Store/session.js';
import { selectTestsOfAsset } from '../../Store/tests.js';

function AssetRow({ test, asset }) {
  const { t } = useTranslation('capture');
  const format = useFormat();
  const navigation = useNavigation();
  const testsOfAsset = useSelector(state =>
    selectTestsOfAsset(state, asset.id),
  );
  const earlier = trendUpTo(test, testsOfAsset)
    .slice(0, -1)
    .filter(wasCharged)
    .pop();
  const plain = t(test.newBattery ? 'battery:newBattery' : 'detail.history');
  return (
    <MenuRow
      icon={kindIcon(asset.kind)}
      title={batteryLabel(t, test, asset)}
      subtitle={healthChangeText(test, earlier, { t, format }) ?? plain}
      onPress={() => navigation.navigate('AssetHistory', { assetId: asset.id })}
    />
  );
}

function AuthorRow({ test }) {
  const { t } = useTranslation('capture');
  const format = useFormat();
  const navigation = useNavigation();
  const me = useSelector(selectMember);
  const isMine = me?.id === test.authorId;
  const asksName = isMine && !me.displayName;
  const author = useSelector(selectMembers).find(
    ({ id }) => id === test.authorId,
  );
  const name = useSharerName(test) ?? author?.displayName;
  const someone = name
    ? t('detail.testedBy', { name })
    : t('detail.testedByMember');
  const backup = !test.sharedBy && t(`detail.backup.${test.syncState}`);
  const saved = [format.when(test.createdAt), backup]
    .filter(Boolean)
    .join(' · ');
  return (
    <MenuRow
      icon={UserRound}
      title={isMine ? t('detail.testedByYou') : someone}
      subtitle={asksName ? `${saved}\n${t('detail.addName')}` : saved}
      onPress={asksName ? () => navigation.navigate('ReportHeader') : undefined}
    />
  );
}

function CopyRow({ icon, text, what }) {
  const { tw } = useLook();
  return text ? (
    <MenuRow
      icon={icon}
      tone="neutral"
      title={what}
      subtitle={text}
      trailing={<CopyButton text={text} what={what} style={tw`-mr-3.5`} />}
    />
  ) : null;
}

// Decimal points in every language, so that a map app can read the copy.
function coordinatesText({ lat, lng }) {
  return typeof lat === 'number' && typeof lng === 'number'
    ? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
    : null;
}

export default function TestFacts({ test, asset, onEdit }) {
  const { t } = useTranslation('capture');
  const navigation = useNavigation();
  return (
    <Card flush>
      {asset ? (
        <AssetRow test={test} asset={asset} />
      ) : (
        <MenuRow
          icon={kindIcon()}
          tone="neutral"
          title={t('battery:noAsset')}
          subtitle={onEdit && t('detail.attachHint')}
          onPress={onEdit}
        />
      )}
      <MenuRow
        icon={FileText}
        title={t('detail.report')}
        subtitle={t('detail.previewReport')}
        onPress={() =>
          navigation.navigate('ReportPreview', { testId: test.id })
        }
      />
      <AuthorRow test={test} />
      <CopyRow icon={ScanBarcode} text={asset?.vin} what={t('battery:vin')} />
      <CopyRow
        icon={Barcode}
        text={test.batteryCode}
        what={t('battery:batteryCode')}
      />
      <CopyRow
        icon={MapPin}
        text={coordinatesText(test)}
        what={t('detail.location')}
      />
    </Card>
  );
}
