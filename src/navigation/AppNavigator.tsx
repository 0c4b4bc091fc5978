import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer, type Theme } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ComponentType } from 'react';

import { useLayout } from '@/src/hooks/useLayout';
import { useTheme } from '@/src/hooks/useTheme';
import { AddReadingScreen } from '@/src/screens/AddReadingScreen';
import { CompassScreen } from '@/src/screens/CompassScreen';
import { EditRecordScreen } from '@/src/screens/EditRecordScreen';
import { MapScreen } from '@/src/screens/MapScreen';
import { ProjectDetailScreen } from '@/src/screens/ProjectDetailScreen';
import { ProjectPickerScreen } from '@/src/screens/ProjectPickerScreen';
import { ProjectsScreen } from '@/src/screens/ProjectsScreen';
import { SettingsScreen } from '@/src/screens/SettingsScreen';
import { StereonetScreen } from '@/src/screens/StereonetScreen';
import { TheodoliteScreen } from '@/src/screens/TheodoliteScreen';

import type { StackParamList, TabName, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<StackParamList>();

const TABS: { name: TabName; rootScreen: ComponentType }[] = [
  { name: 'Compass', rootScreen: CompassScreen },
  { name: 'Theodolite', rootScreen: TheodoliteScreen },
  { name: 'Projects', rootScreen: ProjectsScreen },
  { name: 'Stereonet', rootScreen: StereonetScreen },
  { name: 'Map', rootScreen: MapScreen },
];

function TabStack({ rootScreen }: { rootScreen: ComponentType }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="TabRoot" component={rootScreen} />
      <Stack.Screen name="ProjectPicker" component={ProjectPickerScreen} />
      <Stack.Screen name="ProjectDetail" component={ProjectDetailScreen} />
      <Stack.Screen name="EditRecord" component={EditRecordScreen} />
      <Stack.Screen name="AddReading" component={AddReadingScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
    </Stack.Navigator>
  );
}

export function AppNavigator() {
  const { hasRail } = useLayout();
  const { colorScheme, palette } = useTheme();
  const theme: Theme = {
    ...DefaultTheme,
    dark: colorScheme === 'dark',
    colors: { ...palette, card: palette.surface, notification: palette.danger },
  };

  return (
    <NavigationContainer theme={theme} documentTitle={{ enabled: false }}>
      <Tabs.Navigator
        tabBar={(props) => <TabBar {...props} />}
        screenOptions={{ headerShown: false, tabBarPosition: hasRail ? 'left' : 'bottom' }}
      >
        {TABS.map(({ name, rootScreen }) => (
          <Tabs.Screen key={name} name={name}>
            {() => <TabStack rootScreen={rootScreen} />}
          </Tabs.Screen>
        ))}
      </Tabs.Navigator>
    </NavigationContainer>
  );
}
