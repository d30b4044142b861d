import {
  Button,
  Card,
  IconBadge,
  Row,
  Screen,
  Text,
} from '../../components/common';
import useServices from '../../hooks/useServices';

const TOPICS = [
  {
    icon: 'shield-check-outline',
    title: 'We collect nothing',
    text: 'Emberlark has no account, server, analytics or advertising. Presets, recordings and settings are kept on this phone, and in its backup where the system makes one.',
  },
  {
    icon: 'microphone',
    title: 'Microphone',
    text: 'It is open while Emberlark is on screen, and off screen only while you monitor or record. Audio is saved only when you record a take or a loop.',
  },
  {
    icon: 'export-variant',
    title: 'Songs and exports',
    text: 'Your music library is read only when you import from it. Your audio reaches another app only when you export it, copy its files or turn on a routing option.',
  },
  {
    icon: 'shopping-outline',
    title: 'Purchases',
    text: 'Your app store handles payment. Emberlark apps on this phone tell each other which unlocks you own, and nothing else.',
  },
];

const PrivacyScreen = () => {
  const {permissions} = useServices();
  return (
    <Screen title="Privacy">
      {TOPICS.map(({icon, title, text}) => (
        <Card key={title}>
          <Row>
            <IconBadge icon={icon} color="accentLight" />
            <Text variant="label" role="heading">
              {title}
            </Text>
          </Row>
          <Text color="textMuted">{text}</Text>
        </Card>
      ))}
      <Button
        icon="cog-outline"
        title="Manage permissions"
        onPress={() => permissions.openSettings()}
      />
    </Screen>
  );
};

export default PrivacyScreen;
