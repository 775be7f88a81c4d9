import Trash from 'lucide-react-native/icons/trash';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { useDeleted } from '../../components/deleted/useDeleted.js';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import Text from '../../components/ui/Text.jsx';
import { useErrorToast } from '../../components/ui/useErrorToast.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { withSectionTitles } from '../../components/ui/withSectionTitles.js';
import { useToast } from '../../context/ToastContext.jsx';
import { restoreAsset } from '../../Store/edits/assetEdits.js';
import { recentlyDeleted } from '../../Store/deleted.js';
import { restoreGroup } from '../../Store/edits/groupEdits.js';
import { restoreTest } from '../../Store/edits/testEdits.js';
import DeletedRow from './DeletedRow.jsx';

const RESTORE = {
  groups: restoreGroup,
  assets: restoreAsset,
  tests: restoreTest,
};

export default function RecentlyDeletedScreen() {
  const { t } = useTranslation('deleted');
  const dispatch = useDispatch();
  const toast = useToast();
  const showError = useErrorToast();
  const { deleted, error } = useDeleted(recentlyDeleted);
  useHeader({ title: t('title') });

  const data = useMemo(() => {
    const items = Object.entries(deleted ?? {}).flatMap(([kind, records]) =>
      records.map(record => ({ id: record.id, kind, record })),
    );
    return withSectionTitles(items, ({ kind }) => t(`kinds.${kind}`));
  }, [deleted, t]);

  const restore = ({ kind, record: { id, name } }) =>
    dispatch(RESTORE[kind](id)).then(
      () => toast({ message: t(`restored.${kind}`, { name }) }),
      showError,
    );

  return (
    <Screen scroll={false}>
      <List
        data={data}
        renderItem={({ item }) => (
          <DeletedRow {...item} onRestore={() => restore(item)} />
        )}
        header={
          data.length > 0 ? (
            <Text size="xs" color="muted">
              {t('intro')}
            </Text>
          ) : (
            <ErrorNotice error={error} />
          )
        }
        empty={
          deleted && (
            <EmptyState
              icon={Trash}
              title={t('empty.title')}
              hint={t('empty.hint')}
            />
          )
        }
      />
    </Screen>
  );
}
