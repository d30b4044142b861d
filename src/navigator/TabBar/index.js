import {View} from 'react-native';
import {IconBadge, Text, Touchable} from '../../components/common';
import {maxFontScales} from '../../constants/theme';
import MaxFontScaleContext from '../../context/MaxFontScaleContext';
import {TAB_ROUTES} from '../config/routes';
import styles from './style';

const TabBar = ({state, navigation, insets}) => (
  <MaxFontScaleContext value={maxFontScales.compact}>
    <View style={styles.transports}>
      {TAB_ROUTES.map(
        ({name, miniTransport: Transport}, index) =>
          Transport &&
          index !== state.index && (
            <Transport key={name} onOpen={() => navigation.navigate(name)} />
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
  </MaxFontScaleContext>
);

export default TabBar;
