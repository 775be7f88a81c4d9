import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch, useSelector } from 'react-redux';
import { withWholeHistory } from './components/backup/withWholeHistory.jsx';
import FatalError from './components/ui/FatalError.jsx';
import { useLook } from './context/LookContext.jsx';
import AssetHistoryScreen from './SignedIn/Assets/AssetHistoryScreen.jsx';
import EditAssetScreen from './SignedIn/Assets/EditAssetScreen.jsx';
import EditBatteryScreen from './SignedIn/Assets/EditBatteryScreen.jsx';
import ImportAssetsScreen from './SignedIn/Import/ImportAssetsScreen.jsx';
import SelectAssetsScreen from './SignedIn/Assets/SelectAssetsScreen.jsx';
import CaptureScreen from './SignedIn/Capture/CaptureScreen.jsx';
import SampleCodesScreen from './SignedIn/Capture/SampleCodesScreen.jsx';
import EditGroupScreen from './SignedIn/Groups/EditGroupScreen.jsx';
import GroupsScreen from './SignedIn/Groups/GroupsScreen.jsx';
import OverviewRecordsScreen from './SignedIn/Overview/OverviewRecordsScreen.jsx';
import OverviewScreen from './SignedIn/Overview/OverviewScreen.jsx';
import ReportHeaderScreen from './SignedIn/Reports/ReportHeaderScreen.jsx';
import ReportPreviewScreen from './SignedIn/Reports/ReportPreviewScreen.jsx';
import EditTestScreen from './SignedIn/Review/EditTestScreen.jsx';
import ReviewScreen from './SignedIn/Review/ReviewScreen.jsx';
import RoundScreen from './SignedIn/Rounds/RoundScreen.jsx';
import VisitSummaryScreen from './SignedIn/Rounds/VisitSummaryScreen.jsx';
import TestDetailScreen from './SignedIn/TestDetail/TestDetailScreen.jsx';
import Launching from './SignedOut/Launching.jsx';
import OrganizationScreen from './SignedOut/OrganizationScreen.jsx';
import SignInScreen from './SignedOut/SignInScreen.jsx';
import VerdictReportScreen from './SignedOut/VerdictReportScreen.jsx';
import VerdictScreen from './SignedOut/VerdictScreen.jsx';
import {
  selectMember,
  selectStage,
  startApp,
} from './Store/account/session.js';
import TabShell from './TabShell.jsx';

const Stack = createNativeStackNavigator();
const FULL_SCREEN = { headerShown: false };

export default function RootStack() {
  const { stackOptions } = useLook();
  const dispatch = useDispatch();
  const stage = useSelector(selectStage);
  const memberId = useSelector(state => selectMember(state)?.id);

  if (stage === 'starting') {
    return <Launching />;
  }
  if (stage === 'storageFailed') {
    return <FatalError cause="storage" onRetry={() => dispatch(startApp())} />;
  }
  return (
    <Stack.Navigator
      screenOptions={stackOptions}
      screenLayout={withWholeHistory}
    >
      {stage === 'signedOut' && (
        // The key closes the routes that both stages have, when the stage changes.
        <Stack.Group navigationKey="signedOut">
          <Stack.Group screenOptions={FULL_SCREEN}>
            <Stack.Screen name="SignIn" component={SignInScreen} />
            <Stack.Screen name="Capture" component={CaptureScreen} />
          </Stack.Group>
          <Stack.Screen name="SampleCodes" component={SampleCodesScreen} />
          <Stack.Screen name="Review" component={VerdictScreen} />
          <Stack.Screen name="ReportPreview" component={VerdictReportScreen} />
        </Stack.Group>
      )}
      {stage === 'noOrganization' && (
        <Stack.Screen
          name="Organization"
          component={OrganizationScreen}
          options={FULL_SCREEN}
        />
      )}
      {stage === 'signedIn' && (
        // Moving to another organization starts again from Home.
        <Stack.Group navigationKey={memberId}>
          <Stack.Group screenOptions={FULL_SCREEN}>
            <Stack.Screen
              name="Tabs"
              component={TabShell}
              options={{ title: 'Voltmark' }}
            />
            <Stack.Screen name="Capture" component={CaptureScreen} />
            <Stack.Screen name="Round" component={RoundScreen} />
          </Stack.Group>
          <Stack.Screen name="SampleCodes" component={SampleCodesScreen} />
          <Stack.Screen name="Review" component={ReviewScreen} />
          <Stack.Screen name="TestDetail" component={TestDetailScreen} />
          <Stack.Screen name="EditTest" component={EditTestScreen} />
          <Stack.Screen name="ReportPreview" component={ReportPreviewScreen} />
          <Stack.Screen name="ReportHeader" component={ReportHeaderScreen} />
          <Stack.Screen name="AssetHistory" component={AssetHistoryScreen} />
          <Stack.Screen name="EditAsset" component={EditAssetScreen} />
          <Stack.Screen name="EditBattery" component={EditBatteryScreen} />
          <Stack.Screen name="SelectAssets" component={SelectAssetsScreen} />
          <Stack.Screen name="Overview" component={OverviewScreen} />
          <Stack.Screen
            name="OverviewRecords"
            component={OverviewRecordsScreen}
          />
          <Stack.Screen name="Groups" component={GroupsScreen} />
          <Stack.Screen name="EditGroup" component={EditGroupScreen} />
          <Stack.Screen name="ImportAssets" component={ImportAssetsScreen} />
          <Stack.Screen name="VisitSummary" component={VisitSummaryScreen} />
        </Stack.Group>
      )}
    </Stack.Navigator>
  );
}
