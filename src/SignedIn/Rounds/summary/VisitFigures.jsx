import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useAuthorName } from '../../../components/tests/useAuthorName.js';
import { LIST_ICONS, STATUS_ICONS } from '../../../components/ui/icons.js';
import StatTile from '../../../components/ui/StatTile.jsx';
import StatTiles from '../../../components/ui/StatTiles.jsx';
import Text from '../../../components/ui/Text.jsx';
import { useFormat } from '../../../context/LocaleContext.jsx';
import { useLook } from '../../../context/LookContext.jsx';
import { LIST_TONES, STATUS_TONES } from '../../../look/tokens.js';
import { statusWord } from '../../../present/findings.js';
import Flourish from './Flourish.jsx';
import { leftOutText } from './leftOut.js';

const TILES = ['good', 'watch', 'retest', 'replace'];

function skippedText(leftOut, { t, format }) {
  const skipped = leftOutText(t, 'skipped', leftOut);
  const [date, ...otherDates] = new Set(
    leftOut.map(({ time }) => time && format.date(time)),
  );
  return date && otherDates.length === 0
    ? t('summary.lastTested', { skipped, date })
    : skipped;
}

export default function VisitFigures({ standing, leftOut, justFinished }) {
  const { t } = useTranslation('rounds');
  const { tw, cramped } = useLook();
  const format = useFormat();
  const { batteries, counts, findings, visit } = standing;
  const authors = new Set(visit.tests.map(useAuthorName()).filter(Boolean));
  const systemFaults = findings.filter(({ position }) => !position);
  return (
    <>
      <View style={tw`gap-3 ${cramped ? '' : 'flex-row items-center'}`}>
        {justFinished && <Flourish />}
        <View accessible style={!cramped && tw`flex-1`}>
          <Text size="xl" weight="bold">
            {t('progress', {
              tested: batteries.length - leftOut.length,
              all: batteries.length,
            })}
          </Text>
          {authors.size > 0 && (
            <Text color="muted">
              {t('history:by', { name: [...authors].join(', ') })}
            </Text>
          )}
          {systemFaults.length > 0 && (
            <Text weight="semibold" tone="warn">
              {systemFaults.map(({ type }) => statusWord(t, type)).join(' · ')}
            </Text>
          )}
          {leftOut.length > 0 && (
            <Text color="muted">{skippedText(leftOut, { t, format })}</Text>
          )}
        </View>
      </View>
      <StatTiles>
        {TILES.map(name => (
          <StatTile
            key={name}
            tone={LIST_TONES[name] ?? STATUS_TONES[name]}
            icon={LIST_ICONS[name] ?? STATUS_ICONS[name]}
            figure={counts[name]}
            label={t([`standing:lists.${name}`, `standing:status.${name}`])}
          />
        ))}
      </StatTiles>
    </>
  );
}
