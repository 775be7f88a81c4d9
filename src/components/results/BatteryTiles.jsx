import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import {
  hasFailed,
  LIST_OF_FINDING,
} from '../../../rules/standing/findings.js';
import { wasCharged } from '../../../rules/standing/history.js';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { GUTTER, STATUS_TONES } from '../../look/tokens.js';
import { ageText, warrantyText } from '../../present/batteryFacts.js';
import { statusWord } from '../../present/findings.js';
import Columns from '../ui/Columns.jsx';
import { STATUS_ICONS } from '../ui/icons.js';
import Text from '../ui/Text.jsx';
import Touchable from '../ui/Touchable.jsx';

// A tile needs this much beside its longest word, for its padding, icon and gap.
const FRAME_WIDTH = 39;
const LETTER_WIDTH = 7;
const FEWEST_LETTERS = 7;

// As many as leave every word whole, spread evenly over the rows.
function columnCount(words, width, textScale) {
  const letters = Math.max(
    FEWEST_LETTERS,
    ...words.flatMap(word => word.split(' ')).map(({ length }) => length),
  );
  const tileWidth = FRAME_WIDTH + letters * LETTER_WIDTH * textScale;
  const most = Math.max(1, Math.floor((width - 2 * GUTTER) / tileWidth));
  return Math.ceil(words.length / Math.ceil(words.length / most));
}

const shortWord = (t, status) =>
  LIST_OF_FINDING[status] === 'retest'
    ? t('standing:lists.retest')
    : statusWord(t, status);

function Tile({ battery, now, onPress }) {
  const { t } = useTranslation('history');
  const { tw, colors, tones, textScale } = useLook();
  const format = useFormat();
  const { position, label, status, test, life, spoken } = battery;
  const tone = STATUS_TONES[status];
  const Icon = STATUS_ICONS[status];
  const isFirm = test && wasCharged(test);
  const age = ageText(life, now, { t });
  const warranty =
    test && hasFailed(test) && warrantyText(life, now, { t, format });
  const isTinted = tone === 'bad';
  const edge = isTinted ? tones.bad.ink : colors.line;
  const small = {
    size: 'xs',
    color: 'muted',
    tone: isTinted ? 'neutral' : undefined,
  };
  const post = [tw`h-1 w-3 rounded-t-sm`, { backgroundColor: edge }];
  return (
    <Touchable
      aria-label={[spoken, age, warranty].filter(Boolean).join('. ')}
      onPress={() => onPress(position)}
      style={tw`grow`}
    >
      <View style={tw`flex-row justify-between px-4`}>
        <View style={post} />
        <View style={post} />
      </View>
      <View
        style={[
          tw`grow rounded-xl border bg-card py-2 pl-2 pr-1`,
          { borderColor: edge },
          isTinted && { backgroundColor: tones.bad.ground },
        ]}
      >
        <Text {...small} numberOfLines={2}>
          {label ? `${position} ${label}` : position}
        </Text>
        <Text
          size="xl"
          weight="bold"
          color={isFirm || isTinted ? 'ink' : 'muted'}
        >
          {test ? format.percent(test.sohPct) : '–'}
        </Text>
        {test && !isFirm && <Text {...small}>{t('provisional')}</Text>}
        <View style={tw`flex-row items-center gap-1`}>
          <Icon
            size={12 * textScale}
            color={tones[tone].ink}
            style={tw`shrink-0`}
          />
          <Text size="xs" weight="semibold" tone={tone} style={tw`shrink`}>
            {shortWord(t, status)}
          </Text>
        </View>
        {age && <Text {...small}>{age}</Text>}
        {warranty && <Text {...small}>{t('warranty.holds')}</Text>}
      </View>
    </Touchable>
  );
}

export default function BatteryTiles({ batteries, now, onPress }) {
  const { t } = useTranslation();
  const { textScale } = useLook();
  const { width } = useWindowDimensions();
  const words = batteries.map(({ status }) => shortWord(t, status));
  return (
    <Columns count={columnCount(words, width, textScale)} gap={6}>
      {batteries.map(battery => (
        <Tile
          key={battery.position}
          battery={battery}
          now={now}
          onPress={onPress}
        />
      ))}
    </Columns>
  );
}
