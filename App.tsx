import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { Platform, useColorScheme, View } from 'react-native';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost } from '@/components/app/DialogHost';
import { ErrorBoundary } from '@/components/app/ErrorBoundary';
import { NoticeDialog } from '@/components/app/NoticeDialog';
import { StorageProblem } from '@/components/app/StorageProblem';
import { useAppLifecycle } from '@/hooks/useAppLifecycle';
import { Navigator } from '@/navigation/Navigator';
import { trainer, useTrainer } from '@/store/trainerStore';
import { FONT_FILES, PaletteContext, PALETTES } from '@/theme';

// The app is in English and its sums read from the left, so a right-to-left phone must not mirror it.
const LEFT_TO_RIGHT = Platform.OS === 'web' ? null : ({ direction: 'ltr' } as const);

function Screens() {
  const storage = useTrainer((state) => state.storage);
  const { openStorage, quitRound } = trainer();
  if (storage === 'loading') return null;
  if (storage !== 'ready') {
    return <StorageProblem problem={storage} onRetry={() => openStorage({ takeOver: true })} />;
  }
  return (
    <ErrorBoundary onRecover={quitRound}>
      <Navigator />
      <NoticeDialog />
    </ErrorBoundary>
  );
}

export function App() {
  const isDark = useColorScheme() === 'dark';
  const colors = isDark ? PALETTES.dark : PALETTES.light;
  const [hasFonts, fontFailure] = useFonts(FONT_FILES);
  useAppLifecycle();

  return (
    <PaletteContext value={colors}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <View style={[{ flex: 1, backgroundColor: colors.page }, LEFT_TO_RIGHT]}>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          {(hasFonts || fontFailure) && <Screens />}
          <DialogHost />
        </SafeAreaProvider>
      </View>
    </PaletteContext>
  );
}
