import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import { useAnnouncement } from './useAnnouncement.js';
import IconButton from './IconButton.jsx';
import { TONE_ICONS } from './icons.js';
import Text from './Text.jsx';
import Touchable from './Touchable.jsx';

// `action` is {label, onPress, busy?}. A `role` of 'alert' has it spoken as it appears; 'status', its title alone.
export default function Notice({
  tone = 'warn',
  icon,
  title,
  body,
  action,
  onDismiss,
  role,
  children,
}) {
  const { t } = useTranslation();
  const { tw, tones, textScale, cramped } = useLook();
  const { ink, ground } = tones[tone];
  const Icon = icon ?? TONE_ICONS[tone];
  const spoken = role === 'alert' && body ? `${title}. ${body}` : title;
  useAnnouncement(role && spoken);

  return (
    <View
      style={[
        tw`flex-row items-center gap-3 overflow-hidden rounded-xl pl-4`,
        { backgroundColor: ground },
      ]}
      role={role}
    >
      <View
        style={[tw`absolute inset-y-0 left-0 w-1`, { backgroundColor: ink }]}
      />
      {!cramped && <Icon size={20} color={ink} />}
      <View
        style={tw`flex-1 flex-row flex-wrap items-center gap-2 py-2.5 ${onDismiss ? '-mr-3' : 'pr-3'}`}
      >
        <View
          accessible={!children}
          style={[tw`shrink grow gap-0.5`, { flexBasis: 144 * textScale }]}
        >
          <Text weight="semibold" tone={tone}>
            {title}
          </Text>
          {body ? (
            <Text size="xs" tone={tone}>
              {body}
            </Text>
          ) : null}
          {children}
        </View>
        {action ? (
          <Touchable
            aria-busy={action.busy}
            disabled={action.busy}
            onPress={() => action.onPress()}
            style={tw`min-h-12 shrink flex-row items-center gap-2 rounded-xl bg-card px-3`}
          >
            {action.busy && <ActivityIndicator aria-hidden color={ink} />}
            <Text weight="semibold" tone={tone} style={tw`shrink`}>
              {action.label}
            </Text>
          </Touchable>
        ) : null}
      </View>
      {onDismiss && (
        <IconButton icon={X} label={t('dismiss')} onPress={onDismiss} />
      )}
    </View>
  );
}
