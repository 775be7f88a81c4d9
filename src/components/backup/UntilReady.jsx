import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import {
  selectReadingProgress,
  selectSummingProgress,
} from '../../Store/readiness.js';
import Working from '../ui/Working.jsx';

const PROGRESS_OF = {
  reading: selectReadingProgress,
  summing: selectSummingProgress,
};

// Shows progress in place of its children while a large fleet's older tests are read, or its assets summed up.
export default function UntilReady({ after, children = null }) {
  const { t } = useTranslation('readiness');
  const progress = useSelector(PROGRESS_OF[after]);
  return progress === null ? (
    children
  ) : (
    <Working progress={progress} label={t(after)} />
  );
}
