import {DarkTheme, NavigationContainer} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import SheetProvider from '../components/common/Sheet/SheetProvider';
import {ROUTE_NAMES} from '../constants/routeNames';
import {colors} from '../constants/theme';
import navigationRef from '../context/navigationRef';
import {STACK_ROUTES} from './config/routes';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: {
    ...DarkTheme.colors,
    background: colors.background,
    primary: colors.accent,
  },
};

// iOS 26 goes back on a swipe from anywhere by default, which would take drags from the controls.
const SCREEN_OPTIONS = {headerShown: false, fullScreenGestureEnabled: false};

const RootNavigator = () => (
  <NavigationContainer
    ref={navigationRef}
    theme={THEME}
    documentTitle={{enabled: false}}>
    <SheetProvider>
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        <Stack.Screen name={ROUTE_NAMES.tabs} component={TabNavigator} />
        {STACK_ROUTES.map(({name, component}) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </SheetProvider>
  </NavigationContainer>
);

export default RootNavigator;
