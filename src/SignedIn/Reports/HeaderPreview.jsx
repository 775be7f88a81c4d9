import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Image, View } from 'react-native';
import { cleanLine } from '../../../rules/support/text.js';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useLook } from '../../context/LookContext.jsx';
import { LOOKS } from '../../look/themes.js';
import { labelled } from '../../report/labelled.js';

// Paper is white whatever the app's theme.
const paper = LOOKS.light.tw;

const LOGO = { width: 104, height: 44 };

// As on a report, the name begins where the picture ends.
function Logo({ uri }) {
  const { t } = useTranslation('logo');
  const [aspect, setAspect] = useState(1);
  return (
    <Image
      role="img"
      accessible
      aria-label={t('logo')}
      source={{ uri }}
      resizeMode="contain"
      onLoad={({ nativeEvent: { source } }) =>
        setAspect(source.width / source.height)
      }
      style={{ ...LOGO, width: Math.min(LOGO.width, LOGO.height * aspect) }}
    />
  );
}

// The top of a report as it is typed, at a size that a phone can show.
export default function HeaderPreview({ control, logo }) {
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
        <View style={paper`flex-row items-center gap-3`}>
          {logo ? <Logo uri={logo} /> : null}
          <View style={paper`flex-1`}>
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
