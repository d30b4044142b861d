import round from 'lodash/round';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  getRouteLatencyMs,
  isBluetoothRoute,
  rateLatency,
} from '../../../../domain/route';
import useAudioEvent from '../../../../hooks/useAudioEvent';
import {selectRoute} from '../../../../stores/slices/audio/selectors';
import {Chip, ListRow, Sheet, Text} from '../../../common';

const RATING_COLORS = {good: 'success', fair: 'accentPale', poor: 'danger'};

const LatencyRow = ({latencyMs, ...props}) => (
  <ListRow
    {...props}
    trailing={<Text variant="label">{latencyMs.toFixed(1)} ms</Text>}
  />
);

const LatencyChip = () => {
  const route = useSelector(selectRoute);
  const [chainLatencyMs, setChainLatencyMs] = useState(0);
  const [isOpen, setIsOpen] = useState(false);
  useAudioEvent('level', level =>
    setChainLatencyMs(round(level.chainLatencyMs, 1)),
  );
  if (!route?.input) {
    return null;
  }

  const totalMs = getRouteLatencyMs(route) + chainLatencyMs;
  const totalText = `${Math.round(totalMs)} ms`;
  return (
    <>
      <Chip
        icon="record"
        iconColor={RATING_COLORS[rateLatency(totalMs)]}
        title={totalText}
        label={`Round-trip delay: ${totalText}`}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        isOpen={isOpen}
        title={`${totalText} from mouth to ear`}
        onClose={() => setIsOpen(false)}>
        <LatencyRow
          icon="cellphone"
          title="Device"
          subtitle={`${route.input.name} to ${route.output.name}`}
          latencyMs={getRouteLatencyMs(route)}
        />
        <LatencyRow
          icon="tune-vertical"
          title="Effects"
          subtitle="Pitch effects add a little, and more on low notes"
          latencyMs={chainLatencyMs}
        />
        <Text color="textMuted">
          {isBluetoothRoute(route)
            ? 'Bluetooth can lag by far more than it reports. Wired headphones avoid that.'
            : 'A smaller buffer size in Settings shortens the device’s share.'}
        </Text>
      </Sheet>
    </>
  );
};

export default LatencyChip;
