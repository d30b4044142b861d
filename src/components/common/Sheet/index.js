import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import {useEffect, useRef} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {spacing} from '../../../constants/theme';
import useAndroidBack from '../../../hooks/useAndroidBack';
import Text from '../core/Text';
import IconButton from '../IconButton';
import Row from '../Row';
import styles from './style';

const ANIMATION_CONFIG = {duration: 200};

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

const OpenSheet = ({title, onClose, children}) => {
  const modalRef = useRef(null);
  const insets = useSafeAreaInsets();
  const dismissModal = () => modalRef.current?.dismiss();
  // A sheet that its owner unmounted also reports a dismissal, by when another may be open.
  const handleDismiss = () => modalRef.current && onClose();

  useEffect(() => {
    modalRef.current.present();
  }, []);
  useAndroidBack(true, dismissModal);

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      animationConfigs={ANIMATION_CONFIG}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      topInset={insets.top + spacing.xl}
      onDismiss={handleDismiss}>
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          style={[styles.content, {paddingBottom: insets.bottom + spacing.lg}]}>
          <Row>
            <Text variant="heading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={dismissModal} />
          </Row>
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
};

/** A bottom sheet as tall as its content. `onClose` must set `isOpen` to false. */
const Sheet = ({isOpen, ...props}) =>
  isOpen ? <OpenSheet {...props} /> : null;

export default Sheet;
