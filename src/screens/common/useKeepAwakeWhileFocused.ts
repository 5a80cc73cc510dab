import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useServices } from '../../services/ServicesContext';

export function useKeepAwakeWhileFocused(): void {
  const { device } = useServices();
  useFocusEffect(useCallback(() => device.keepScreenAwake(), [device]));
}
