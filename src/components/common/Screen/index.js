import {BottomTabBarHeightContext} from '@react-navigation/bottom-tabs';
import {useNavigation} from '@react-navigation/native';
import {useContext} from 'react';
import {View} from 'react-native';
import {ScrollView} from 'react-native-gesture-handler';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {maxFontScales} from '../../../constants/theme';
import MaxFontScaleContext from '../../../context/MaxFontScaleContext';
import CompactTextArea from '../CompactTextArea';
import Text from '../core/Text';
import IconButton from '../IconButton';
import Row from '../Row';
import Glow from './Glow';
import styles from './style';

/**
 * The frame of every screen: glow, safe area, header, scrolling content and a pinned `footer`.
 * A screen whose content is its own list passes `isScrollable={false}`.
 */
const Screen = ({
  title,
  headerRight,
  footer,
  isScrollable = true,
  children,
}) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isTabScreen = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaStyle = {
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: isTabScreen ? 0 : insets.bottom,
  };

  return (
    <View style={styles.screen}>
      <Glow />
      <View style={[styles.fill, safeAreaStyle]}>
        <MaxFontScaleContext value={maxFontScales.header}>
          <Row style={[styles.column, styles.header]}>
            {!isTabScreen && (
              <IconButton
                icon="chevron-left"
                label="Back"
                onPress={() => navigation.goBack()}
                style={styles.back}
              />
            )}
            <Text
              variant="title"
              role="heading"
              numberOfLines={1}

              style={styles.fill}>
              {title}
            </Text>
            {headerRight}
          </Row>
        </MaxFontScaleContext>
        {isScrollable ? (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.column, styles.scrollContent]}>
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.column, styles.fill]}>{children}</View>
        )}
        {footer && (
          <CompactTextArea>
            <View style={[styles.column, styles.footer]}>{footer}</View>
          </CompactTextArea>
        )}
      </View>
    </View>
  );
};

export default Screen;
