import { HeaderHeightContext } from '@react-navigation/elements';
import { useContext } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import Pinned from '../../context/PinnedContext.jsx';
import { useBottomInset } from './useBottomInset.js';
import { GUTTER } from '../../look/tokens.js';

// A page under a header. `footer` stays within thumb reach, above the keyboard.
// With `scroll={false}` the children fill the page, as a <List> does.
export default function Screen({
  children,
  footer,
  scroll = true,
  scrollProps,
}) {
  const { tw } = useLook();
  const headerHeight = useContext(HeaderHeightContext) ?? 0;
  const inset = useBottomInset();
  const contentEnd = { paddingBottom: GUTTER + (footer ? 0 : inset) };
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={headerHeight}
      style={tw`flex-1 border-t border-line bg-page`}
    >
      {scroll ? (
        <ScrollView
          {...scrollProps}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[tw`grow gap-3 px-4 pt-4`, contentEnd]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={tw`flex-1`}>{children}</View>
      )}
      {footer ? (
        <View
          style={[
            tw`gap-2 border-t border-line bg-card px-4 pt-3`,
            { paddingBottom: Math.max(inset, 12) },
          ]}
        >
          <Pinned>{footer}</Pinned>
        </View>
      ) : null}
    </KeyboardAvoidingView>
  );
}
