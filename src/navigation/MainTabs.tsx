import {
  BottomTabBarHeightCallbackContext,
  createBottomTabNavigator,
  type BottomTabBarProps,
} from '@react-navigation/bottom-tabs';
import { useContext, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { TabBar, TabBarItem } from '../components';
import { useMembership, useMode } from '../hooks';
import { getScreenComponent } from './access';
import { TABS_BY_MODE, type TabDefinition } from './tabs';
import { useCanOpen } from './useCanOpen';

const Tabs = createBottomTabNavigator();

/** A tab's route has a name of its own, so `navigate(screen)` always opens above the tabs. */
function getTabRouteName(tab: TabDefinition): string {
  return `${tab.screen}Tab`;
}

function MainTabBar({
  tabs,
  state,
  navigation,
}: BottomTabBarProps & { tabs: TabDefinition[] }): ReactElement {
  const { t } = useTranslation();
  const reportHeight = useContext(BottomTabBarHeightCallbackContext);
  return (
    <TabBar onLayout={event => reportHeight?.(event.nativeEvent.layout.height)}>
      {tabs.map((tab, index) => (
        <TabBarItem
          key={tab.screen}
          icon={tab.icon}
          label={t(`shell.tabs.${tab.label}`)}
          isActive={index === state.index}
          onPress={() => navigation.navigate(getTabRouteName(tab))}
        />
      ))}
    </TabBar>
  );
}

export function MainTabs(props: object): ReactElement | null {
  const mode = useMode();
  const workshopId = useMembership()?.workshop_id;
  const canOpen = useCanOpen();
  const tabs = TABS_BY_MODE[mode].filter(tab => canOpen(tab.screen));

  if (!tabs[0]) return null;
  if (tabs.length === 1) {
    const OnlyScreen = getScreenComponent(tabs[0].screen);
    return <OnlyScreen {...props} />;
  }
  return (
    <Tabs.Navigator
      key={`${workshopId}/${mode}`}
      screenOptions={{ headerShown: false }}
      tabBar={tabBarProps => <MainTabBar {...tabBarProps} tabs={tabs} />}
    >
      {tabs.map(tab => (
        <Tabs.Screen
          key={tab.screen}
          name={getTabRouteName(tab)}
          component={getScreenComponent(tab.screen)}
        />
      ))}
    </Tabs.Navigator>
  );
}
