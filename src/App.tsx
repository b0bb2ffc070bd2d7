import {MaterialDesignIcons} from '@react-native-vector-icons/material-design-icons/static';
import {NavigationContainer} from '@react-navigation/native';
import {type ComponentProps, useEffect, useMemo, useState} from 'react';
import {KeyboardAvoidingView, StatusBar, StyleSheet} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  type Metrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {DialogHost, type IconName, showToast, ToastHost} from './components';
import {
  type AppDependencies,
  AppDependenciesContext,
} from './hooks/useServices';
import {AppNavigator} from './navigation/AppNavigator';
import {navigationRef} from './navigation/navigationRef';
import {createNavigationTheme, createPaperTheme, useTheme} from './theme';

/** Without initial metrics, SafeAreaProvider renders nothing until the first native layout. */
const INITIAL_METRICS: Metrics = initialWindowMetrics ?? {
  frame: {x: 0, y: 0, width: 0, height: 0},
  insets: {top: 0, right: 0, bottom: 0, left: 0},
};

const PAPER_SETTINGS: ComponentProps<typeof PaperProvider>['settings'] = {
  icon: ({name, size, color}) => (
    <MaterialDesignIcons name={name as IconName} size={size} color={color} />
  ),
};

export const App = ({services, MapView}: AppDependencies) => {
  const theme = useTheme();
  const {colors} = theme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const dependencies = useMemo(
    () => ({services, MapView}),
    [services, MapView],
  );
  const [isReady, setIsReady] = useState(false);

  // A failed start still opens the app, so that saved flights and positions stay reachable.
  useEffect(() => {
    services.ready
      .catch(() =>
        showToast(
          'danger',
          'Downrange did not start completely',
          'Close the app and open it again before you fly.',
        ),
      )
      .finally(() => setIsReady(true));
  }, [services]);

  return (
    <StoreProvider store={services.store}>
      <AppDependenciesContext value={dependencies}>
        {/* Neither system resizes the window for the keyboard. Screens, dialogs and banners all shrink here. */}
        <KeyboardAvoidingView
          behavior="padding"
          style={[
            styles.fill,
            {backgroundColor: isReady ? colors.background : colors.header},
          ]}>
          <SafeAreaProvider initialMetrics={INITIAL_METRICS}>
            <PaperProvider theme={paperTheme} settings={PAPER_SETTINGS}>
              <StatusBar barStyle="light-content" />
              {isReady && (
                <DialogHost>
                  <NavigationContainer
                    ref={navigationRef}
                    theme={navigationTheme}
                    documentTitle={{enabled: false}}>
                    <AppNavigator />
                  </NavigationContainer>
                </DialogHost>
              )}
            </PaperProvider>
            <ToastHost />
          </SafeAreaProvider>
        </KeyboardAvoidingView>
      </AppDependenciesContext>
    </StoreProvider>
  );
};

const styles = StyleSheet.create({fill: {flex: 1}});
