import {Linking} from 'react-native';
import {Card, Chip, Row, Screen, Text} from '../../components/common';
import componentsByLicence from '../../resource/licences.json';

const LicencesScreen = () => (
  <Screen title="Licences">
    <Text color="textMuted">
      Emberlark is built with these open-source libraries and fonts.
    </Text>
    {Object.entries(componentsByLicence).map(([licenceId, componentNames]) => (
      <Card key={licenceId}>
        <Row isSpread>
          <Text variant="heading" role="heading">
            {licenceId}
          </Text>
          <Chip
            role="link"
            icon="open-in-new"
            title="Read"
            label={`Read the ${licenceId} licence`}
            onPress={() =>
              Linking.openURL(`https://spdx.org/licenses/${licenceId}.html`)
            }
          />
        </Row>
        {componentNames.map(name => (
          <Text key={name} color="textMuted">
            {name}
          </Text>
        ))}
      </Card>
    ))}
  </Screen>
);

export default LicencesScreen;
