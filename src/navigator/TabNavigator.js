import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';
import {TAB_ROUTES} from './config/routes';
import TabBar from './TabBar';

const Tabs = createBottomTabNavigator();

const renderTabBar = props => <TabBar {...props} />;

const TabNavigator = () => (
  <Tabs.Navigator tabBar={renderTabBar} screenOptions={{headerShown: false}}>
    {TAB_ROUTES.map(({name, component}) => (
      <Tabs.Screen key={name} name={name} component={component} />
    ))}
  </Tabs.Navigator>
);

export default TabNavigator;
