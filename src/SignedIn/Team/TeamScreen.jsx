import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AwaitingServer from '../../components/ui/AwaitingServer.jsx';
import Button from '../../components/ui/Button.jsx';
import EmptyState from '../../components/ui/EmptyState.jsx';
import ErrorNotice from '../../components/ui/ErrorNotice.jsx';
import List from '../../components/ui/List.jsx';
import Screen from '../../components/ui/Screen.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import { useAction } from '../../hooks/useAction.js';
import { useHeader } from '../../components/ui/useHeader.jsx';
import { useServerData } from '../../hooks/useServerData.js';
import { selectMembers } from '../../Store/account/session.js';
import { createInvite, loadTeam } from '../../Store/account/team.js';
import InviteSheet from './InviteSheet.jsx';
import MemberRow from './MemberRow.jsx';
import MemberSheet from './MemberSheet.jsx';
import OpenInvites from './OpenInvites.jsx';

export default function TeamScreen() {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  // A sync reports who has joined, which is the cue to fetch their address.
  const syncedMembers = useSelector(selectMembers);
  const { data: team, error, reload } = useServerData(loadTeam, syncedMembers);
  const refresh = useAction(reload);
  const [invite, setInvite] = useState(null);
  const [member, setMember] = useState(null);
  const inviting = useAction(async () => {
    setInvite(await dispatch(createInvite()));
    reload();
  });
  useHeader({ title: t('title') });

  if (!team) {
    return (
      <AwaitingServer title={t('unavailable')} error={error} onRetry={reload} />
    );
  }
  return (
    <Screen
      scroll={false}
      footer={
        <>
          <ErrorNotice error={inviting.error} />
          <Button
            icon={UserPlus}
            label={t('invite.create')}
            busy={inviting.busy}
            onPress={inviting.run}
          />
        </>
      }
    >
      <List
        data={team.members}
        renderItem={({ item }) => (
          <MemberRow member={item} onPress={() => setMember(item)} />
        )}
        refreshing={refresh.busy}
        onRefresh={refresh.run}
        header={
          <>
            <ErrorNotice error={error} onRetry={reload} />
            <OpenInvites invites={team.invites} onOpen={setInvite} />
            <SectionTitle spaced>
              {t('members', { count: team.members.length })}
            </SectionTitle>
          </>
        }
        ListFooterComponent={
          team.members.length === 1 && team.invites.length === 0 ? (
            <EmptyState
              icon={Users}
              title={t('alone.title')}
              hint={t('alone.hint')}
            />
          ) : null
        }
      />
      {invite && (
        <InviteSheet
          invite={invite}
          onChanged={reload}
          onClose={() => setInvite(null)}
        />
      )}
      {member && (
        <MemberSheet
          member={member}
          onChanged={reload}
          onClose={() => setMember(null)}
        />
      )}
    </Screen>
  );
}
