import NetInfo from '@react-native-community/netinfo';
import {AppState} from 'react-native';
import type {DeviceServices} from '../types';

export function createNetwork(): DeviceServices['network'] {
  // Left to itself, NetInfo tests the connection by pinging Google.
  NetInfo.configure({reachabilityShouldRun: () => false});

  return {
    onChange(listener) {
      const stopNetInfo = NetInfo.addEventListener(() => listener());
      const appState = AppState.addEventListener('change', state => {
        if (state === 'active') listener();
      });
      return () => {
        stopNetInfo();
        appState.remove();
      };
    },
  };
}
