import { useNavigation } from '@react-navigation/native';
import FileText from 'lucide-react-native/icons/file-text';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { batteryLives } from '../../../rules/standing/history.js';
import { reportNumber } from '../../../rules/codes/reportCode.js';
import { scansOf } from '../../../rules/standing/scans.js';
import { previousTest } from '../../../rules/standing.js';
import Facts from '../../components/ui/Facts.jsx';
import { kindIcon } from '../../components/ui/icons.js';
import MenuRow from '../../components/ui/MenuRow.jsx';
import Rows from '../../components/ui/Rows.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useNow } from '../../hooks/useNow.js';
import { identityFacts } from '../../present/batteryFacts.js';
import { healthChangeText } from '../../present/healthChange.js';
import { assetAndBatteryText } from '../../present/wording.js';
import { selectTestsOfAsset } from '../../Store/tests.js';
import AuthorRow from './AuthorRow.jsx';

// Decimal points in every language, so that a map app can read the copy.
function coordinatesText({ lat, lng }) {
  return typeof lat === 'number' && typeof lng === 'number'
    ? `${lat.toFixed(5)}, ${lng.toFixed(5)}`
    : null;
}

// All the tests of this test's battery, and the one that its change is measured from.
function useBatteryOf(test, asset) {
  const tests = useSelector(state => selectTestsOfAsset(state, asset?.id));
  return useMemo(() => {
    const holdsTest = life => life.tests.some(({ id }) => id === test.id);
    return {
      life: batteryLives(tests).find(holdsTest)?.tests ?? [test],
      previous: previousTest(test, { asset, tests }),
    };
  }, [test, asset, tests]);
}

// `ownScan` is the viewer's scan of the code, or else the first.
export default function TestFacts({ test, ownScan, asset, onEdit }) {
  const { t } = useTranslation('testDetail');
  const format = useFormat();
  const navigation = useNavigation();
  const now = useNow();
  const { life, previous } = useBatteryOf(test, asset);
  const scans = scansOf(test);
  const place = [ownScan, ...scans].map(coordinatesText).find(Boolean);
  return (
    <>
      <Rows>
        {asset ? (
          <MenuRow
            icon={kindIcon(asset.kind)}
            title={assetAndBatteryText(t, test, asset)}
            subtitle={
              healthChangeText(test, previous, { t, format }) ??
              t(test.newBattery ? 'battery:newBattery' : 'history')
            }
            onPress={() =>
              navigation.navigate('AssetHistory', { assetId: asset.id })
            }
          />
        ) : (
          <MenuRow
            icon={kindIcon()}
            tone="neutral"
            title={t('battery:noAsset')}
            subtitle={onEdit && t('attachHint')}
            onPress={onEdit}
          />
        )}
        <MenuRow
          icon={FileText}
          title={t('report')}
          subtitle={t('previewReport', { number: reportNumber(test) })}
          onPress={() =>
            navigation.navigate('ReportPreview', { testId: test.id })
          }
        />
        {scans.map((scan, index) => (
          <AuthorRow key={scan.id} scan={scan} isRepeat={index > 0} />
        ))}
      </Rows>
      <Facts
        facts={[
          { label: t('jobNumber'), value: test.jobNumber },
          { label: t('battery:vin'), value: asset?.vin, copy: true },
          ...identityFacts(life, now, { t, format }),
          { label: t('location'), value: place, copy: true },
        ]}
      />
    </>
  );
}
