import {useDispatch, useSelector} from 'react-redux';
import {
  InlineNotice,
  ListRow,
  Screen,
  Section,
  Text,
} from '../../components/common';
import AudioFaultNotice from '../../components/feature/live/AudioFaultNotice';
import DeviceSettings from '../../components/feature/settings/DeviceSettings';
import RoutingSettings from '../../components/feature/settings/RoutingSettings';
import TimingSettings from '../../components/feature/settings/TimingSettings';
import {APP_VERSION} from '../../constants/appVersion';
import {ROUTE_NAMES} from '../../constants/routeNames';
import {formatCount} from '../../domain/parameters';
import {selectIsInputInUse} from '../../stores/slices/audio/selectors';
import {selectIsRestoring} from '../../stores/slices/entitlements/selectors';
import {restorePurchases} from '../../stores/slices/entitlements/thunks';

const SettingsScreen = ({navigation}) => {
  const dispatch = useDispatch();
  const isRecording = useSelector(selectIsInputInUse);
  const isRestoring = useSelector(selectIsRestoring);
  const midiDeviceCount = useSelector(state => state.midi.devices.length);
  const mappingCount = useSelector(state => state.midi.mappings.length);
  const createLinkProps = routeName => ({
    trailingIcon: 'chevron-right',
    onPress: () => navigation.navigate(routeName),
  });

  return (
    <Screen title="Settings">
      <AudioFaultNotice />
      {isRecording && (
        <InlineNotice message="Devices, buffer size and routing cannot change while you record." />
      )}
      <DeviceSettings />
      <TimingSettings />
      <Section title="Hands-free">
        <ListRow
          icon="midi-port"
          title="MIDI mappings"
          subtitle={`${formatCount(mappingCount, 'mapping')} · ${formatCount(midiDeviceCount, 'controller')} connected`}
          {...createLinkProps(ROUTE_NAMES.midi)}
        />
      </Section>
      <RoutingSettings />
      <Section title="Unlocks">
        <ListRow
          icon="shopping-outline"
          title="Store"
          {...createLinkProps(ROUTE_NAMES.store)}
        />
        <ListRow
          icon="restore"
          title="Restore purchases"
          subtitle={isRestoring && 'Asking the store…'}
          disabled={isRestoring}
          onPress={() => dispatch(restorePurchases())}
        />
      </Section>
      <Section title="About">
        <ListRow
          icon="shield-check-outline"
          title="Privacy"
          {...createLinkProps(ROUTE_NAMES.privacy)}
        />
        <ListRow
          icon="license"
          title="Licenses"
          {...createLinkProps(ROUTE_NAMES.licenses)}
        />
        <Text variant="caption" isCentered>
          Emberlark {APP_VERSION}
        </Text>
      </Section>
    </Screen>
  );
};

export default SettingsScreen;
