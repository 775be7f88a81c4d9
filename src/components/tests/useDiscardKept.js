import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useAction } from '../../hooks/useAction.js';
import { dropKeptTests, keepTests } from '../../Store/account/keptTests.js';
import { useUndoToast } from '../ui/useUndoToast.js';

// An action on a list of tests that were kept before signing in.
export function useDiscardKept() {
  const { t } = useTranslation('firstSteps');
  const dispatch = useDispatch();
  const offerUndo = useUndoToast();
  return useAction(async tests => {
    await dispatch(dropKeptTests(tests));
    offerUndo(t('kept.discarded', { count: tests.length }), () =>
      dispatch(keepTests(tests)),
    );
  });
}
