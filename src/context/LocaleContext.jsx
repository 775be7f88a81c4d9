import { createContext, useContext, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { createTranslator } from '../locales/index.js';
import { createFormat } from '../../rules/words/format.js';
import { useDevice } from './DeviceContext.jsx';
import { requireContext } from './requireContext.js';

const FormatContext = createContext(null);

export default function LocaleProvider({ children }) {
  const { locale, timeZone } = useDevice().about;
  const translator = useMemo(() => createTranslator(locale), [locale]);
  const format = useMemo(
    () => createFormat({ locale, timeZone }, translator.t),
    [locale, timeZone, translator],
  );
  return (
    <I18nextProvider i18n={translator}>
      <FormatContext value={format}>{children}</FormatContext>
    </I18nextProvider>
  );
}

export function useFormat() {
  return requireContext(useContext(FormatContext), 'useFormat');
}
