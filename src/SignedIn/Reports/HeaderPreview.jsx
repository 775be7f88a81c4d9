import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { cleanLine } from '../../../rules/text.js';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { LOOKS } from '../../look/themes.js';
import { labelled } from '../../report/labelled.js';

// Paper is white whatever the app's theme.
const paper = LOOKS.light.tw;

// The top of a report as it is typed, at a size that a phone can show.
export default function HeaderPreview({ control }) {
  const { t } = useTranslation('report');
  const { tw } = useLook();
  const format = useFormat();
  const [name, contactLine, displayName] = useWatch({
    control,
    name: ['name', 'contactLine', 'displayName'],
  }).map(cleanLine);

  return (
    <View
      role="group"
      aria-label={t('header.preview')}
      style={tw`overflow-hidden rounded-2xl border border-line bg-line px-3 pt-3`}
    >
      <View style={paper`gap-2 rounded-t-lg bg-card p-4`}>
        <View style={paper`flex-row flex-wrap justify-between gap-x-3`}>
          <Text size="xs" weight="bold" style={paper`shrink text-brand`}>
            {t('testTitle')}
          </Text>
          <Text size="xs" style={paper`text-muted`}>
            {format.date(Date.now())}
          </Text>
        </View>
        <View>
          <Text
            size="lg"
            weight="bold"
            style={name ? paper`text-ink` : paper`text-muted`}
          >
            {name || t('header.organizationName')}
          </Text>
          {contactLine ? (
            <Text size="xs" style={paper`text-slate`}>
              {contactLine}
            </Text>
          ) : null}
        </View>
        <View style={paper`h-0.5 bg-brand`} />
        {displayName ? (
          <Text size="xs" style={paper`text-slate`}>
            {labelled(t, t('technician'), displayName)}
          </Text>
        ) : (
          <View style={paper`my-1 h-2 w-2/5 rounded-full bg-line`} />
        )}
      </View>
    </View>
  );
}
