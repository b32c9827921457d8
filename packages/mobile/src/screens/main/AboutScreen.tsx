// The version, what the app does with data, and credits.

import { StyleSheet, View } from 'react-native';
import { AppLogo } from '../../components/common/AppLogo';
import { AppText } from '../../components/common/AppText';
import { Icon } from '../../components/common/Icon';
import { ExternalLinkIcon } from '../../components/common/icons';
import { Row } from '../../components/common/Row';
import { RowGroup } from '../../components/common/RowGroup';
import { ScrollScreen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useRuntime } from '../../context/RuntimeContext';
import { spacing } from '../../theme/theme';

const OPENSTREETMAP_COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

export function AboutScreen() {
  const { device, links } = useRuntime().platform;
  return (
    <ScrollScreen title="About">
      <View style={styles.identity}>
        <AppLogo size={72} />
        <AppText variant="title">Highbeam</AppText>
        <AppText variant="secondary" color="textSecondary">
          Version {device.appVersion}
        </AppText>
      </View>
      <Section title="Drive safely">
        <AppText color="textSecondary">
          Reports can be missing or wrong. Road signs and the law always come
          first.
        </AppText>
      </Section>
      <Section title="Your privacy">
        <AppText color="textSecondary">
          Alerts are worked out on your phone, and our server stores no
          journeys. A report or a vote does show us where you were when you made
          it.
        </AppText>
      </Section>
      <Section title="Data credits">
        <RowGroup>
          <Row title="Cameras and events" subtitle="Highbeam’s drivers" />
          <Row
            title="Search and routes"
            subtitle="© OpenStreetMap contributors, ODbL. Routing by Valhalla."
            trailing={<Icon icon={ExternalLinkIcon} color="accent" size={18} />}
            onPress={() => links.openUrl(OPENSTREETMAP_COPYRIGHT_URL)}
          />
          <Row title="Map" subtitle="Google Maps" />
          <Row title="Country borders" subtitle="country-coder, ISC licence" />
          <Row title="Icons" subtitle="Lucide, ISC licence" />
        </RowGroup>
      </Section>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs },
});
