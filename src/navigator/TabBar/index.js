import {View} from 'react-native';
import {
  CompactTextArea,
  IconBadge,
  Text,
  Touchable,
} from '../../components/common';
import {TAB_ROUTES} from '../config/routes';
import styles from './style';

const TabBar = ({state, navigation, insets}) => (
  <CompactTextArea>
    <View style={styles.transports}>
      {TAB_ROUTES.map(
        ({name, miniTransport: Transport}, index) =>
          Transport &&
          index !== state.index && (
            <Transport
              key={name}
              activeTabName={state.routeNames[state.index]}
              onOpen={() => navigation.navigate(name)}
            />
          ),
      )}
    </View>
    <View style={[styles.bar, {paddingBottom: insets.bottom}]}>
      <View role="tablist" style={styles.tabs}>
        {TAB_ROUTES.map(({name, tabIcon}, index) => {
          const isSelected = index === state.index;
          return (
            <Touchable
              key={name}
              role="tab"
              label={name}
              aria-selected={isSelected}
              onPress={() => navigation.navigate(name)}
              style={styles.tab}>
              <IconBadge
                icon={tabIcon}
                isActive={isSelected}
                size={38}
                style={styles.badge}
              />
              <Text
                variant="caption"
                color={isSelected ? 'accentPale' : 'textMuted'}

                numberOfLines={1}>
                {name}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </View>
  </CompactTextArea>
);

export default TabBar;
