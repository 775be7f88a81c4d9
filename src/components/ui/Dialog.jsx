import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useEntrance } from './useEntrance.js';
import Button from './Button.jsx';
import ErrorNotice from './ErrorNotice.jsx';
import IconBadge from './IconBadge.jsx';
import { TONE_ICONS } from './icons.js';
import Overlay from './Overlay.jsx';
import Text from './Text.jsx';

function OpenDialog({
  tone = 'info',
  icon,
  title,
  body,
  confirmLabel,
  cancelLabel,
  onConfirm,
  onClose,
  children,
}) {
  const { t } = useTranslation();
  const { tw, cramped } = useLook();
  const scale = useEntrance(0.92, 1);
  const confirm = useAction(async () => {
    await onConfirm();
    onClose();
  });
  return (
    <Overlay
      label={title}
      onClose={() => confirm.busy || onClose()}
      style={tw`items-center justify-center px-5`}
    >
      <Animated.View
        style={[
          tw`my-8 w-full max-w-sm shrink rounded-[28px] border border-line bg-card`,
          { transform: [{ scale }] },
        ]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={tw`gap-3 px-5 pb-2 pt-6`}
        >
          {!cramped && (
            <View style={tw`items-center`}>
              <IconBadge
                icon={icon ?? TONE_ICONS[tone]}
                tone={tone}
                shape="disc"
              />
            </View>
          )}
          <Text role="heading" size="xl" weight="bold" style={tw`text-center`}>
            {title}
          </Text>
          {body ? (
            <Text color="muted" style={tw`text-center`}>
              {body}
            </Text>
          ) : null}
          {children}
        </ScrollView>
        <View style={tw`gap-3 px-5 pb-6 pt-3`}>
          <Pinned>
            <ErrorNotice error={confirm.error} />
            <View style={tw`flex-row flex-wrap gap-3`}>
              <Button
                variant="secondary"
                label={cancelLabel ?? t(onConfirm ? 'cancel' : 'close')}
                disabled={confirm.busy}
                onPress={onClose}
                style={tw`min-w-[46%] shrink grow`}
              />
              {onConfirm && (
                <Button
                  variant={tone === 'bad' ? 'danger' : 'primary'}
                  label={confirmLabel}
                  busy={confirm.busy}
                  onPress={confirm.run}
                  style={tw`min-w-[46%] shrink grow`}
                />
              )}
            </View>
          </Pinned>
        </View>
      </Animated.View>
    </Overlay>
  );
}

// Locks while `onConfirm` runs, shows its failure, and calls `onClose` when it succeeds.
export default function Dialog({ visible, ...props }) {
  return visible ? <OpenDialog {...props} /> : null;
}
