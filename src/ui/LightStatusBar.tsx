import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { use, useState } from 'react';
import { IsSheetOpenContext } from './IsSheetOpenContext';

/** Makes the status bar readable on the brand gradient while the screen is focused or under a sheet. */
export function LightStatusBar() {
  const isFocused = useIsFocused();
  const isSheetOpen = use(IsSheetOpenContext);
  const [isScreenVisible, setIsScreenVisible] = useState(isFocused);
  if (!isSheetOpen && isScreenVisible !== isFocused) setIsScreenVisible(isFocused);

  return isScreenVisible ? <StatusBar style="light" /> : null;
}
