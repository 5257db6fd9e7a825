import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ReactElement } from 'react';
import { ScreenBannerContext } from '../components';
import { useAppDispatch, useAppSelector } from '../redux/hooks';
import { approvalTokenChanged, selectAccount, selectRoles } from '../redux/sessionSlice';
import { ConnectionBanner } from '../screens/Inbox/ConnectionBanner';
import { InboxToasts } from '../screens/Inbox/InboxToasts';
import { useGetMeQuery } from '../services/api/generated';
import { getScreenComponent, listAccessibleScreens } from './access';
import { AccountLoadingScreen } from './AccountLoadingScreen';
import { MainTabs } from './MainTabs';
import { useAppNavigation } from './useAppNavigation';
import { AccessibleScreensContext, useCanOpen } from './useCanOpen';

const Stack = createNativeStackNavigator();
const connectionBanner = <ConnectionBanner />;

/** The first signed-in route. It opens an approval link that arrived before or after sign-in. */
function MainScreen(props: object): ReactElement {
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const token = useAppSelector(state => state.session.approvalToken);
  const canOpenApproval = useCanOpen()('Approval');

  useEffect(() => {
    if (!token || !canOpenApproval) return;
    // At launch this effect runs before the navigator's own, which would discard the pushed route.
    const timer = setTimeout(() => {
      navigation.push('Approval', { token });
      dispatch(approvalTokenChanged(null));
    });
    return () => clearTimeout(timer);
  }, [token, canOpenApproval, navigation, dispatch]);

  return <MainTabs {...props} />;
}

/** Registers only the screens that the user may open, so a screen closes when access to it ends. */
export function RootNavigator(): ReactElement {
  const isSignedIn = useAppSelector(state => state.session.isSignedIn);
  const account = useAppSelector(selectAccount);
  const roles = useAppSelector(selectRoles);
  const accountQuery = useGetMeQuery(undefined, { skip: !isSignedIn });
  const screenNames = useMemo(() => listAccessibleScreens(isSignedIn, roles), [isSignedIn, roles]);

  if (isSignedIn && !account) return <AccountLoadingScreen query={accountQuery} />;
  return (
    <AccessibleScreensContext value={screenNames}>
      <ScreenBannerContext value={connectionBanner}>
        <Stack.Navigator
          initialRouteName={isSignedIn ? 'Main' : 'SignIn'}
          screenOptions={{ headerShown: false }}
        >
          {isSignedIn && <Stack.Screen name="Main" component={MainScreen} />}
          {screenNames.map(name => (
            <Stack.Screen key={name} name={name} component={getScreenComponent(name)} />
          ))}
        </Stack.Navigator>
      </ScreenBannerContext>
      {isSignedIn && <InboxToasts />}
    </AccessibleScreensContext>
  );
}
