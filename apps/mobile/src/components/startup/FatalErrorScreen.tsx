import { LinearGradient } from 'expo-linear-gradient';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { colors } from '../../theme';
import { ErrorState, type ErrorStateProps } from '../ui/ErrorState';

/** Depends on no provider, so that it can render whatever has failed. */
export function FatalErrorScreen(props: ErrorStateProps) {
  useEffect(() => hideSplashScreen(), []);

  return (
    <LinearGradient colors={colors.backgroundGradient} style={styles.screen}>
      <ErrorState {...props} />
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
