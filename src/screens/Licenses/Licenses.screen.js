import {Linking} from 'react-native';
import {Card, Chip, Row, Screen, Text} from '../../components/common';
import componentsByLicense from '../../resource/licenses.json';

const LicensesScreen = () => (
  <Screen title="Licenses">
    <Text color="textMuted">
      Emberlark is built with these open-source libraries and fonts.
    </Text>
    {Object.entries(componentsByLicense).map(([licenseId, componentNames]) => (
      <Card key={licenseId}>
        <Row isSpread>
          <Text variant="heading" role="heading">
            {licenseId}
          </Text>
          <Chip
            role="link"
            icon="open-in-new"
            title="Read"
            label={`Read the ${licenseId} license`}
            onPress={() =>
              Linking.openURL(`https://spdx.org/licenses/${licenseId}.html`)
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

export default LicensesScreen;
