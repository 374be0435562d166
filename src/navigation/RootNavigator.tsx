/** The app's one stack. Every screen draws its own header through `Screen`. */
import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useMemo } from 'react';
import { StyleSheet } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useStores } from '../hooks/useStores';
import { useTheme } from '../hooks/useTheme';
import {
  AiGenerateScreen,
  AiPreviewScreen,
  ArchivedScreen,
  CategoriesScreen,
  ExportScreen,
  HomeScreen,
  ImportScreen,
  ListDetailScreen,
  ListFormScreen,
  PaywallScreen,
  PrivacyScreen,
  RecentlyDeletedScreen,
  SettingsScreen,
} from '../screens';
import type { RouteParams } from './routes';

const Stack = createStackNavigator<RouteParams>();

export const RootNavigator = () => {
  const { analytics } = useStores();
  const { colors, scheme } = useTheme();
  const isMotionReduced = useReducedMotion();
  const navigationTheme = useMemo(() => {
    const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.page } };
  }, [colors.page, scheme]);

  return (
    <NavigationContainer theme={navigationTheme}>
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          cardStyle: styles.card,
          ...(isMotionReduced && { animation: 'fade', gestureDirection: 'horizontal' }),
        }}
        screenListeners={({ route }) => ({
          focus: () => analytics.trackEvent({ type: 'screen_opened', screen: route.name }),
        })}
      >
        <Stack.Screen name="Home" component={HomeScreen} />
        <Stack.Screen name="ListForm" component={ListFormScreen} />
        <Stack.Screen name="ListDetail" component={ListDetailScreen} />
        <Stack.Screen name="AiGenerate" component={AiGenerateScreen} />
        <Stack.Screen name="AiPreview" component={AiPreviewScreen} />
        <Stack.Screen name="Categories" component={CategoriesScreen} />
        <Stack.Screen name="Settings" component={SettingsScreen} />
        <Stack.Screen name="Archived" component={ArchivedScreen} />
        <Stack.Screen name="RecentlyDeleted" component={RecentlyDeletedScreen} />
        <Stack.Screen name="Paywall" component={PaywallScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Import" component={ImportScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
};

const styles = StyleSheet.create({
  card: { flex: 1 },
});
