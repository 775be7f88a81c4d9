import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { scansOf } from '../../../rules/standing/scans.js';
import { useAuthorName } from '../../components/tests/useAuthorName.js';
import Card from '../../components/ui/Card.jsx';
import SectionTitle from '../../components/ui/SectionTitle.jsx';
import Text from '../../components/ui/Text.jsx';
import { selectMember } from '../../Store/account/session.js';

// When several people scanned the code, each note is signed.
export default function TestNotes({ test }) {
  const { t } = useTranslation('testDetail');
  const me = useSelector(selectMember);
  const authorName = useAuthorName();
  const noted = scansOf(test).filter(({ notes }) => notes);
  return (
    noted.length > 0 && (
      <Card>
        <SectionTitle>{t('capture:notes.label')}</SectionTitle>
        {noted.map(scan => (
          <View key={scan.id}>
            {test.scans && (
              <Text size="xs" weight="semibold" color="muted">
                {scan.authorId === me?.id
                  ? t('you')
                  : (authorName(scan) ?? t('member'))}
              </Text>
            )}
            <Text selectable>{scan.notes}</Text>
          </View>
        ))}
      </Card>
    )
  );
}
