import Pencil from 'lucide-react-native/icons/pencil';
import Ticket from 'lucide-react-native/icons/ticket';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { isAdmin, isOnlyAdmin } from '../../../rules/accounts/roles.js';
import Dialog from '../../components/ui/Dialog.jsx';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { modalGone } from '../../components/ui/modalGone.js';
import Notice from '../../components/ui/Notice.jsx';
import Rows from '../../components/ui/Rows.jsx';
import Sheet from '../../components/ui/Sheet.jsx';
import Text from '../../components/ui/Text.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { useToast } from '../../context/ToastContext.jsx';
import { selectMember, selectMembers } from '../../Store/account/session.js';
import { changeMember, removeMember } from '../../Store/account/team.js';
import NameForm from './NameForm.jsx';
import { ROLE_LOOKS } from './roleLooks.js';

const toRole = role => ({
  ...ROLE_LOOKS[role],
  thunk: id => changeMember(id, { role }),
});

const CHANGES = {
  promote: toRole('admin'),
  demote: toRole('technician'),
  stepDown: toRole('technician'),
  remove: { icon: UserMinus, tone: 'bad', thunk: removeMember },
};

function changesFor(member, me, team) {
  if (member.id !== me?.id) {
    return [isAdmin(member) ? 'demote' : 'promote', 'remove'];
  }
  return isOnlyAdmin(member, team) ? [] : ['stepDown'];
}

// Lists what can be done to a member, and gives way to a dialog that confirms the choice.
export default function MemberSheet({ member, onChanged, onClose }) {
  const { t } = useTranslation('team');
  const dispatch = useDispatch();
  const format = useFormat();
  const toast = useToast();
  const changes = changesFor(
    member,
    useSelector(selectMember),
    useSelector(selectMembers),
  );
  const [listing, setListing] = useState(true);
  const [naming, setNaming] = useState(false);
  const [chosen, setChosen] = useState(null);
  const name = member.displayName ?? member.email;

  async function choose(change) {
    setListing(false);
    await modalGone();
    setChosen(change);
  }

  async function confirm() {
    await dispatch(CHANGES[chosen].thunk(member.id));
    // Stepping down closes Team, so there is nothing to load again.
    if (chosen !== 'stepDown') {
      await onChanged();
    }
    toast({ message: t(`${chosen}.done`, { name }) });
  }

  async function finishNaming() {
    await onChanged();
    onClose();
    toast({ message: t('rename.done') });
  }

  return chosen ? (
    <Dialog
      visible
      icon={CHANGES[chosen].icon}
      tone={CHANGES[chosen].tone}
      title={t(`${chosen}.title`)}
      body={t(`${chosen}.body`, { name })}
      confirmLabel={t(`${chosen}.confirm`)}
      onConfirm={confirm}
      onClose={onClose}
    >
      {isAdmin(member) && <Notice icon={Ticket} title={t('invitesEnd')} />}
    </Dialog>
  ) : (
    <Sheet
      visible={listing}
      title={member.displayName ?? t(`account:roles.${member.role}`)}
      onClose={onClose}
    >
      <View>
        <Text size="md" weight="medium">
          {member.email}
        </Text>
        <Text color="muted">
          {t('joined', { date: format.date(member.joinedAt) })}
        </Text>
      </View>
      {changes.length === 0 && !naming && (
        <Notice
          tone="info"
          icon={ROLE_LOOKS.admin.icon}
          title={t('onlyAdmin.title')}
          body={t('onlyAdmin.body')}
        />
      )}
      {naming ? (
        <NameForm member={member} onSaved={finishNaming} />
      ) : (
        <Rows>
          <MenuRow
            icon={Pencil}
            title={t('rename.action')}
            subtitle={t('rename.hint')}
            onPress={() => setNaming(true)}
          />
          {changes.map(change => (
            <MenuRow
              key={change}
              icon={CHANGES[change].icon}
              tone={CHANGES[change].tone}
              title={t(`${change}.action`)}
              subtitle={t(`${change}.hint`)}
              onPress={() => choose(change)}
            />
          ))}
        </Rows>
      )}
    </Sheet>
  );
}
