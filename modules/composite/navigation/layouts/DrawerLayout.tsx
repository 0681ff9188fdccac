import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { createStyles, radii, useColors } from '@/common/theme';
import { DrawerContent } from '../components/DrawerContent';

const MAX_WIDTH = 336;
const MIN_SCRIM_WIDTH = 44;

export function DrawerLayout(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const width = Math.min(useWindowDimensions().width - MIN_SCRIM_WIDTH, MAX_WIDTH);
  return (
    <Drawer
      drawerContent={({ navigation, state }) => (
        <DrawerContent navigation={navigation} isOpen={getDrawerStatusFromState(state) === 'open'} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: [styles.drawer, { width }],
        overlayColor: colors.scrim,
      }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  drawer: {
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
}));
