import { useEffect, useRef } from 'react';
import { OtpInput } from 'react-native-otp-entry';
import { useLook } from '../context/LookContext.jsx';
import { FONTS } from '../look/tokens.js';

// They empty when `wrong` turns true, ready for the next try.
export default function CodeBoxes({
  label,
  length,
  typed,
  wrong,
  onChange,
  onFilled,
}) {
  const { tw, colors } = useLook();
  const boxes = useRef(null);

  useEffect(() => {
    if (wrong) {
      boxes.current.setValue('');
    }
  }, [wrong]);

  // A stray key in full boxes would send the same code again, and use up a try.
  function takeText(text) {
    const digits = text.replace(/\D/g, '').slice(0, length);
    if (digits !== typed) {
      boxes.current.setValue(digits);
    }
  }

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
        // The library makes it wholly transparent on Android, which hides it from TalkBack.
        style: { opacity: 0.02, color: 'transparent' },
        caretHidden: true,
        // A pasted code may have spaces in or around it.
        maxLength: undefined,
        onChangeText: takeText,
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
