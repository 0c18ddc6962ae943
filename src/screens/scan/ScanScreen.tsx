import { useIsFocused } from '@react-navigation/native';
import type { FC } from 'react';
import { StatusBar, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../store/hooks';
import { selectStackEntries } from '../../store/scanStackSlice';
import { ColorSchemeContext, DARK_COLORS } from '../../theme';
import CameraGate from './CameraGate';
import LimitNotice from './LimitNotice';
import ResultPanel from './ResultPanel';
import ScanTopBar from './ScanTopBar';
import { usePaywallAtLimit } from './usePaywallAtLimit';
import { useRemainingScans } from './useRemainingScans';
import { useStackRepricing } from './useStackRepricing';

const ScanScreen: FC = () => {
  const isFocused = useIsFocused();
  const entries = useAppSelector(selectStackEntries);
  const remainingScans = useRemainingScans();
  usePaywallAtLimit();
  useStackRepricing();
  return (
    <View style={styles.screen}>
      {isFocused && <StatusBar barStyle="light-content" />}
      <ColorSchemeContext value="dark">
        <View style={styles.cameraArea}>
          <ScanTopBar entries={entries} remainingScans={remainingScans} />
          {remainingScans === 0 ? <LimitNotice /> : <CameraGate />}
        </View>
      </ColorSchemeContext>
      {entries.length > 0 && <ResultPanel entries={entries} />}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: {
    flex: 1,
    overflow: 'hidden',
    backgroundColor: DARK_COLORS.background,
  },
  cameraArea: { flex: 1 },
});

export default ScanScreen;
