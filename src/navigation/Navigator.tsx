import { DefaultTheme, NavigationContainer, type LinkingOptions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Settling } from '@/hooks/pressInput/settling';
import { useReducedMotion } from '@/hooks/useReducedMotion';
import { Home } from '@/screens/Home';
import { Legal } from '@/screens/Legal';
import { Lesson } from '@/screens/Lesson';
import { Milestones } from '@/screens/Milestones';
import { OperationPage } from '@/screens/OperationPage';
import { Paywall } from '@/screens/Paywall';
import { Practice } from '@/screens/Practice';
import { Progress } from '@/screens/Progress';
import { Round } from '@/screens/Round';
import { Settings } from '@/screens/Settings';
import { Skill } from '@/screens/Skill';
import { Streaks } from '@/screens/Streaks';
import { Summary } from '@/screens/Summary';
import { Tricks } from '@/screens/Tricks';
import { isLive } from '@/services/round/roundMachine';
import { trainer } from '@/store/trainerStore';
import { usePalette } from '@/theme';
import type { Routes } from './routes';
import { ScreenFocus } from './ScreenFocus';

const Stack = createNativeStackNavigator<Routes>();

// Gives the browser's Back its history. Every screen has one address, which always opens Home.
const BROWSER_HISTORY: LinkingOptions<Routes> = {
  prefixes: [],
  getPathFromState: () => '/',
  getStateFromPath: () => undefined,
};

/** Android mounts the app again on a change of text size, display size or language. */
const BACK_IN_THE_ROUND = { routes: [{ name: 'Home' }, { name: 'Round' }] };

interface LayoutProps {
  route: { params?: object & { afterRound?: string } };
  children: ReactElement;
}

// A thumb may still be typing when a round ends.
const screenLayout = ({ route, children }: LayoutProps) => (
  <ScreenFocus>
    <Settling occasion={route.params?.afterRound ?? null}>{children}</Settling>
  </ScreenFocus>
);

export function Navigator() {
  const { page } = usePalette();
  const reducedMotion = useReducedMotion();
  const theme = useMemo(
    () => ({ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }),
    [page]
  );
  // With inline requires, `getComponent` leaves a screen's code unrun until it opens.
  return (
    <NavigationContainer
      theme={theme}
      initialState={isLive(trainer().round) ? BACK_IN_THE_ROUND : undefined}
      linking={Platform.OS === 'web' ? BROWSER_HISTORY : undefined}
      documentTitle={{ enabled: false }}
    >
      <Stack.Navigator
        screenOptions={{
          headerShown: false,
          // From iOS 26 a swipe anywhere would go back, such as one across a chart.
          fullScreenGestureEnabled: false,
          animation: reducedMotion ? 'none' : 'default',
        }}
        screenLayout={screenLayout}
      >
        <Stack.Screen name="Home" component={Home} />
        <Stack.Screen
          name="Round"
          getComponent={() => Round}
          options={{ gestureEnabled: false, animation: 'none' }}
        />
        <Stack.Screen name="Summary" getComponent={() => Summary} />
        <Stack.Screen name="Progress" getComponent={() => Progress} />
        <Stack.Screen name="Operation" getComponent={() => OperationPage} />
        <Stack.Screen name="Streaks" getComponent={() => Streaks} />
        <Stack.Screen name="Milestones" getComponent={() => Milestones} />
        <Stack.Screen name="Skill" getComponent={() => Skill} />
        <Stack.Screen name="Practice" getComponent={() => Practice} />
        <Stack.Screen name="Tricks" getComponent={() => Tricks} />
        <Stack.Screen name="Lesson" getComponent={() => Lesson} />
        <Stack.Screen name="Settings" getComponent={() => Settings} />
        <Stack.Screen name="Paywall" getComponent={() => Paywall} />
        <Stack.Screen name="Legal" getComponent={() => Legal} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
