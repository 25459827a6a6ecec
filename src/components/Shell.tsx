import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Signika_600SemiBold } from '@expo-google-fonts/signika/600SemiBold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import type { ReactElement } from 'react';
import { useEffect } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/Button';
import { FullMessage } from '@/components/FullMessage';
import { FONT, TYPE_SIZE } from '@/constants';
import { messageOf } from '@/helpers/messageOf';
import { useLaunch } from '@/hooks/useLaunch';
import { usePalette } from '@/hooks/usePalette';

const Crashed = ({
  error,
  resetErrorBoundary,
}: FallbackProps): ReactElement => (
  <FullMessage
    icon="alert-circle-outline"
    title="Something went wrong"
    message={`Your projects are safe. ${messageOf(error)}`}
  >
    <Button
      kind="primary"
      label="Try again"
      onPress={() => resetErrorBoundary()}
    />
  </FullMessage>
);

/** What surrounds every screen: fonts, gestures, the error boundary and the navigation stack. */
export const Shell = (): ReactElement | null => {
  const palette = usePalette();
  const { left, right } = useSafeAreaInsets();
  const launched = useLaunch();
  const [fontsReady, fontError] = useFonts({
    [FONT.heading]: Signika_600SemiBold,
    [FONT.body]: Roboto_400Regular,
    [FONT.strong]: Roboto_500Medium,
    ...Ionicons.font,
  });
  useEffect(() => {
    void setBackgroundColorAsync(palette.ground);
  }, [palette.ground]);

  if (!launched || (!fontsReady && !fontError)) return null;
  return (
    <GestureHandlerRootView>
      <StatusBar style="auto" />
      <ErrorBoundary FallbackComponent={Crashed}>
        <Stack
          screenOptions={{
            headerShadowVisible: false,
            headerBackButtonDisplayMode: 'minimal',
            headerTintColor: palette.accent,
            headerStyle: { backgroundColor: palette.ground },
            headerTitleStyle: {
              color: palette.text,
              fontFamily: FONT.heading,
              fontSize: TYPE_SIZE.title,
            },
            // In landscape the notch is at one side.
            contentStyle: {
              backgroundColor: palette.ground,
              paddingLeft: left,
              paddingRight: right,
            },
          }}
        />
      </ErrorBoundary>
    </GestureHandlerRootView>
  );
};
