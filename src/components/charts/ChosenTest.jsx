import { View } from 'react-native';
import { useLook } from '../../context/LookContext.jsx';
import FindingPill from '../results/FindingPill.jsx';
import DatedTestRow from '../tests/DatedTestRow.jsx';
import RecordRow from '../ui/RecordRow.jsx';

// The foot of a chart's card: the test that was tapped, or none for an untested battery.
export default function ChosenTest({ asset, test, title }) {
  const { tw } = useLook();
  return (
    <View style={tw`-mx-4 -mb-4 border-t border-line`}>
      {test ? (
        <DatedTestRow asset={asset} test={test} title={title} />
      ) : (
        <RecordRow title={title} pill={<FindingPill status="untested" />} />
      )}
    </View>
  );
}
