import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import Pill from '../../components/ui/Pill.jsx';
import RecordRow from '../../components/ui/RecordRow.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { selectMember } from '../../Store/account/session.js';
import { ROLE_LOOKS } from './roleLooks.js';

export default function MemberRow({ member, onPress }) {
  const { t } = useTranslation('team');
  const format = useFormat();
  const isMe = useSelector(selectMember)?.id === member.id;
  const { icon, tone } = ROLE_LOOKS[member.role];
  const joined = t('joined', { date: format.date(member.joinedAt) });
  return (
    <RecordRow
      icon={icon}
      tone={tone}
      title={member.displayName ?? member.email}
      detail={member.displayName ? member.email : joined}
      onPress={onPress}
    >
      <Pill tone={tone} label={t(`account:roles.${member.role}`)} />
      {isMe && <Pill label={t('you')} />}
    </RecordRow>
  );
}
