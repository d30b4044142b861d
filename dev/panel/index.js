import {ScrollView, View} from 'react-native';
import {IconButton, InlineNotice, Row, Text} from '../../src/components/common';
import {pageStatus, useValues} from '../browser/state';
import DevicesSection from './sections/DevicesSection';
import InputSection from './sections/InputSection';
import MidiSection from './sections/MidiSection';
import PhoneSection from './sections/PhoneSection';
import StoreSection from './sections/StoreSection';
import styles from './style';

/** The class names belong to dev/public/page.css, which folds the panel away on a narrow window. */
const DevPanel = ({sendPedalBytes, storeControls}) => {
  const {isPanelOpen, isPermissionHelpShown} = useValues(pageStatus);
  return (
    <>
      <button
        className="handle"
        aria-label="Open dev panel"
        title="Dev panel"
        onClick={() => pageStatus.setValues({isPanelOpen: true})}
      />
      <div className={isPanelOpen ? 'drawer open' : 'drawer'}>
        <ScrollView contentContainerStyle={styles.content}>
          <Row>
            <View style={styles.fill}>
              <Text variant="title">Dev panel</Text>
              <Text variant="caption">
                Simulates the phone around the app. It is not part of a release.
              </Text>
            </View>
            <div className="close">
              <IconButton
                icon="close"
                label="Close dev panel"
                isFilled
                onPress={() => pageStatus.setValues({isPanelOpen: false})}
              />
            </div>
          </Row>
          {isPermissionHelpShown && (
            <InlineNotice
              icon="cog-outline"
              message="A phone would open its settings now. Here, turn off the Deny switches below, and allow the microphone from the browser’s address bar."
              actionTitle="Got it"
              onAction={() =>
                pageStatus.setValues({isPermissionHelpShown: false})
              }
            />
          )}
          <div className="sections">
            <InputSection />
            <DevicesSection />
            <PhoneSection />
            <StoreSection controls={storeControls} />
            <MidiSection sendPedalBytes={sendPedalBytes} />
          </div>
        </ScrollView>
      </div>
    </>
  );
};

export default DevPanel;
