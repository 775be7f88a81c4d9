import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { Animated, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';
import { useEntrance } from './useEntrance.js';
import IconButton from './IconButton.jsx';
import Overlay from './Overlay.jsx';
import SheetFooter from './SheetFooter.jsx';
import Text from './Text.jsx';

function OpenSheet({
  title,
  onClose,
  scroll = true,
  tall = false,
  footer,
  children,
}) {
  const { t } = useTranslation();
  const { tw } = useLook();
  const { bottom } = useSafeAreaInsets();
  const translateY = useEntrance(240, 0);
  return (
    <Overlay label={title} onClose={onClose} style={tw`justify-end pt-6`}>
      <Animated.View
        style={[
          tw`shrink rounded-t-3xl bg-card`,
          tall && tw`flex-1`,
          { paddingBottom: bottom, transform: [{ translateY }] },
        ]}
      >
        <View style={tw`mt-2 h-1 w-12 self-center rounded-full bg-edge`} />
        <View style={tw`flex-row items-center gap-3 px-4 py-2`}>
          <Pinned>
            <Text role="heading" size="lg" weight="bold" style={tw`flex-1`}>
              {title}
            </Text>
          </Pinned>
          <IconButton
            icon={X}
            label={t('close')}
            onPress={onClose}
            style={tw`bg-well`}
          />
        </View>
        {scroll ? (
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={tw`gap-3 px-4 pb-4 pt-1`}
          >
            {children}
          </ScrollView>
        ) : (
          children
        )}
        {footer ? <SheetFooter>{footer}</SheetFooter> : null}
      </Animated.View>
    </Overlay>
  );
}

// `scroll={false}` is for a child that is a list. `tall` keeps the sheet's height while a search shortens that list.
// `footer` stays in view while the rest scrolls.
export default function Sheet({ visible, ...props }) {
  return visible ? <OpenSheet {...props} /> : null;
}
