import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {Portal} from '@gorhom/portal';
import {useContext, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../../constants/theme';
import SheetContext from '../../../context/SheetContext';
import useAndroidBack from '../../../hooks/useAndroidBack';
import Text from '../core/Text';
import IconButton from '../IconButton';
import Row from '../Row';
import styles from './style';

const ANIMATION_CONFIG = {duration: 200};

// The sheet follows vertical drags only. Otherwise it cancels the drag of a native slider.
const DRAG_OFFSETS = {activeOffsetY: [-5, 5], failOffsetX: [-5, 5]};

// The library's own background and handle announce themselves as sliders.
const Background = ({style}) => <View style={[style, styles.background]} />;

const Handle = () => <View style={styles.handle} />;

const Backdrop = props => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.7}
    accessibilityLabel="Dismiss"
  />
);

/** A bottom sheet as tall as its content. `onClose` must set `isOpen` to false. */
const Sheet = ({isOpen, title, onClose, children}) => {
  const insets = useSafeAreaInsets();
  const registerOpenSheet = useContext(SheetContext);
  useAndroidBack(isOpen, onClose);
  useEffect(
    () => (isOpen ? registerOpenSheet() : undefined),
    [isOpen, registerOpenSheet],
  );
  if (!isOpen) {
    return null;
  }

  return (
    <Portal>
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        style={StyleSheet.absoluteFill}>
        <BottomSheet
          enablePanDownToClose
          {...DRAG_OFFSETS}
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          animationConfigs={ANIMATION_CONFIG}
          backdropComponent={Backdrop}
          backgroundComponent={Background}
          handleComponent={Handle}
          topInset={insets.top + spacing.xl}
          onClose={onClose}>
          <BottomSheetScrollView>
            <View
              style={[
                styles.content,
                {paddingBottom: insets.bottom + spacing.lg},
              ]}>
              <Row>
                <Text variant="heading" role="heading" style={styles.fill}>
                  {title}
                </Text>
                <IconButton icon="close" label="Close" onPress={onClose} />
              </Row>
              {children}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </View>
    </Portal>
  );
};

export default Sheet;
