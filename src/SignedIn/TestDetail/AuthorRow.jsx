import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { effectiveTime } from '../../../rules/standing/history.js';
import { dotted } from '../../../rules/words/dotted.js';
import { useAuthorName } from '../../components/tests/useAuthorName.js';
import MenuRow from '../../components/ui/MenuRow.jsx';
import { useFormat } from '../../context/LocaleContext.jsx';
import { selectMember } from '../../Store/account/session.js';

// Who made one scan of a test's code, when, and whether it is backed up.
export default function AuthorRow({ scan, isRepeat }) {
  const { t } = useTranslation('testDetail');
  const format = useFormat();
  const navigation = useNavigation();
  const me = useSelector(selectMember);
  const name = useAuthorName()(scan);
  const isMine = me?.id === scan.authorId;
  const asksName = isMine && !me?.displayName;
  const who = (isMine && 'you') || (name && 'named') || 'member';
  const backup =
    !scan.sharedBy &&
    t(`backup.${scan.refusedDelete ? 'synced' : scan.syncState}`);
  const made = dotted([format.when(effectiveTime(scan)), backup]);
  return (
    <MenuRow
      icon={UserRound}
      title={t(`${isRepeat ? 'scannedBy' : 'testedBy'}.${who}`, { name })}
      subtitle={asksName ? `${made}\n${t('addName')}` : made}
      onPress={asksName ? () => navigation.navigate('ReportHeader') : undefined}
    />
  );
}
