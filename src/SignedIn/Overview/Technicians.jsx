import Link2 from 'lucide-react-native/icons/link-2';
import UserRound from 'lucide-react-native/icons/user-round';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { technicianName } from '../../../rules/accounts/technicianName.js';
import Rows from '../../components/ui/Rows.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import Text from '../../components/ui/Text.jsx';
import { namedAuthors } from '../../present/overviewWords.js';
import {
  selectConnections,
  selectMember,
  selectMembers,
} from '../../Store/account/session.js';
import FigureRow from './FigureRow.jsx';

export default function Technicians({ overview, onOpen }) {
  const { t } = useTranslation('overview');
  const myId = useSelector(state => selectMember(state)?.id);
  const members = useSelector(selectMembers);
  const connections = useSelector(selectConnections);
  const nameOf = member =>
    technicianName(member) ?? (member?.id === myId ? t('you') : null);
  const authors = namedAuthors(
    overview.authors,
    { members, connections, nameOf },
    t,
  );
  return (
    <>
      <SectionTitle>{t('authors.title')}</SectionTitle>
      {authors.length === 0 && <Text color="muted">{t('authors.none')}</Text>}
      <Rows>
        {authors.map(({ id, name, tests, failed, replaced }) => (
          <FigureRow
            key={id}
            icon={connections.some(each => each.id === id) ? Link2 : UserRound}
            title={name}
            detail={[
              t('authors.failed', { count: failed }),
              t('authors.replaced', { count: replaced }),
            ].join(', ')}
            figure={tests}
            unit={t('authors.unit', { count: tests })}
            onPress={() =>
              onOpen({ kind: 'work', figure: 'tests', author: { id, name } })
            }
          />
        ))}
      </Rows>
    </>
  );
}
