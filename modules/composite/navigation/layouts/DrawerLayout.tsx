import { getDrawerStatusFromState } from '@react-navigation/drawer';
import { Drawer } from 'expo-router/drawer';
import type { ReactElement } from 'react';
import { createStyles, radii, useColors } from '@/common/theme';
import { DrawerContent } from '../components/DrawerContent';

export function DrawerLayout(): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  return (
    <Drawer
      drawerContent={({ navigation, state }) => (
        <DrawerContent navigation={navigation} isOpen={getDrawerStatusFromState(state) === 'open'} />
      )}
      screenOptions={{
        headerShown: false,
        drawerType: 'front',
        drawerStyle: styles.drawer,
        overlayColor: colors.scrim,
      }}
    />
  );
}

const useStyles = createStyles((colors) => ({
  drawer: {
    width: 292,
    borderTopRightRadius: radii.sheet,
    borderBottomRightRadius: radii.sheet,
    backgroundColor: colors.card,
  },
}));
