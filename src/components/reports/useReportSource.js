import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual, useSelector } from 'react-redux';
import { useFormat } from '../../context/LocaleContext.jsx';
import { REPORT_KINDS } from './reportKinds.js';
import { useReportPaper } from './useReportPaper.js';

// A subject's kind of report, with `build(settings)` bound to its records. Null once they are gone.
export function useReportSource(subject) {
  const { t } = useTranslation();
  const format = useFormat();
  const paper = useReportPaper();
  const key = Object.keys(REPORT_KINDS).find(each => subject[each]);
  const kind = REPORT_KINDS[key];
  const records = useSelector(
    state => kind.select(state, subject[key]),
    shallowEqual,
  );

  return useMemo(() => {
    const build = async settings =>
      kind.build(records, { t, format, paper, now: Date.now(), ...settings });
    return records && { ...kind, build };
  }, [kind, records, t, format, paper]);
}
