import { useRef } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import { useLook } from '../context/LookContext.jsx';
import { FONTS } from '../look/tokens.js';

export default function CodeBoxes({ label, length, onChange, onFilled }) {
  const { tw, colors } = useLook();
  const boxes = useRef(null);
  return (
    <OtpInput
      ref={boxes}
      numberOfDigits={length}
      focusColor={colors.white}
      hideStick
      onTextChange={onChange}
      onFilled={onFilled}
      textProps={{ maxFontSizeMultiplier: 1.3 }}
      textInputProps={{
        'aria-label': label,
        // A pasted code may have spaces in or around it.
        maxLength: undefined,
        onChangeText: text => boxes.current.setValue(text.replace(/\D/g, '')),
      }}
      theme={{
        containerStyle: tw`gap-2`,
        pinCodeContainerStyle: tw`h-14 w-auto flex-1 rounded-xl border-glass bg-brand-deep`,
        focusedPinCodeContainerStyle: tw`border-2`,
        pinCodeTextStyle: tw.style('text-[26px] text-white', {
          fontFamily: FONTS.semibold,
        }),
      }}
    />
  );
}
