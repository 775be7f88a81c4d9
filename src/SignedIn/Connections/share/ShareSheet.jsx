import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { groupIdsOf, scopeOf } from '../../../../rules/accounts/shares.js';
import Button from '../../../components/ui/Button.jsx';
import ErrorNotice from '../../../components/ui/ErrorNotice.jsx';
import Sheet from '../../../components/ui/Sheet.jsx';
import { selectGroupsInShare } from '../../../Store/connections/sharing.js';
import CoveredAssets from './CoveredAssets.jsx';
import GroupChips from './GroupChips.jsx';
import GroupTicks from './GroupTicks.jsx';
import NewGroup from './NewGroup.jsx';
import ScopeChoice from './ScopeChoice.jsx';
import ShareOutcome from './ShareOutcome.jsx';

// `share` is null until the choice is complete. Ticked groups are kept while another scope is tried.
function useShareChoice(first) {
  const [scope, setScope] = useState(scopeOf(first));
  const [ticked, setTicked] = useState({ groupIds: groupIdsOf(first) });
  const groups = useSelector(state => selectGroupsInShare(state, ticked));
  const groupIds = groups.map(({ id }) => id);
  const ofGroups = groupIds.length > 0 ? { groupIds } : null;
  return {
    scope,
    setScope,
    groupIds,
    toggleGroup: id =>
      setTicked({
        groupIds: groupIds.includes(id)
          ? groupIds.filter(each => each !== id)
          : [...groupIds, id],
      }),
    share: scope === 'groups' ? ofGroups : scope,
  };
}

// Asks what a connection may see, and runs `action` (of useAction) with the share. `name` is the
// other side's, if known. Children go above the choice. Mount it only while it is open.
export default function ShareSheet({
  title,
  name,
  share = null,
  confirmLabel,
  action,
  onClose,
  children,
}) {
  const { t } = useTranslation('sharing');
  const choice = useShareChoice(share);
  const [detour, setDetour] = useState(null);
  const back = () => setDetour(null);

  // They take this sheet's place, since iOS shows one sheet at a time.
  const detours = {
    assets: {
      title: t('choice.listTitle'),
      children: <CoveredAssets share={choice.share} onDone={back} />,
    },
    groups: {
      title: t('choice.groups.title'),
      children: <GroupTicks choice={choice} onDone={back} />,
    },
    newGroup: {
      title: t('groups:form.addTitle'),
      children: (
        <NewGroup
          suggestedName={name}
          onMade={id => {
            choice.toggleGroup(id);
            back();
          }}
        />
      ),
    },
  };
  if (detour) {
    return (
      <Sheet visible tall scroll={false} onClose={back} {...detours[detour]} />
    );
  }

  return (
    <Sheet
      visible
      title={title ?? t('choice.title', { name })}
      onClose={() => action.busy || onClose()}
      footer={
        <>
          <ErrorNotice error={action.error} />
          <Button
            label={confirmLabel}
            disabled={!choice.share}
            busy={action.busy}
            onPress={() => action.run(choice.share)}
          />
        </>
      }
    >
      {children}
      <ScopeChoice value={choice.scope} onChange={choice.setScope}>
        <GroupChips
          choice={choice}
          onMore={() => setDetour('groups')}
          onNew={() => setDetour('newGroup')}
        />
      </ScopeChoice>
      <ShareOutcome share={choice.share} onList={() => setDetour('assets')} />
    </Sheet>
  );
}
