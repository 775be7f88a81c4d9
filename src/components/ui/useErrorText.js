import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '../../locales/index.js';

export function useErrorText() {
  const { t } = useTranslation();
  return useCallback(error => errorText(t, error), [t]);
}
