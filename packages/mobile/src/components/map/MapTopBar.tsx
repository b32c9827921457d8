// The search bar and the settings button. On a route, its progress replaces the bar.

import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useActiveRoute } from '../../hooks/useStores';
import {
  MAX_DRIVING_FONT_SCALE,
  radii,
  sizes,
  spacing,
} from '../../theme/theme';
import { AppText } from '../common/AppText';
import { Icon } from '../common/Icon';
import { SearchIcon, SettingsIcon } from '../common/icons';
import { PressableSurface } from '../common/PressableSurface';
import { RoundButton } from '../common/RoundButton';
import { RouteProgressCard } from '../route/RouteProgressCard';

export function MapTopBar() {
  const navigation = useNavigation();
  const route = useActiveRoute();
  return (
    <View style={styles.bar}>
      {route ? (
        <RouteProgressCard route={route} />
      ) : (
        <PressableSurface
          aria-label="Search places"
          color="floating"
          isRaised
          onPress={() => navigation.navigate('Search')}
          style={styles.search}
        >
          <Icon icon={SearchIcon} color="textSecondary" size={20} />
          <AppText
            variant="row"
            color="textSecondary"
            maxFontSizeMultiplier={MAX_DRIVING_FONT_SCALE}
          >
            Search places
          </AppText>
        </PressableSurface>
      )}
      <RoundButton
        isFloating
        icon={SettingsIcon}
        label="Settings"
        onPress={() => navigation.navigate('Settings')}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  search: {
    flex: 1,
    minHeight: sizes.control,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.round,
  },
});
