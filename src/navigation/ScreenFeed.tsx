import {useNavigation} from '@react-navigation/native';
import {debounce} from 'es-toolkit';
import {type ReactNode, useEffect, useState} from 'react';
import {createStore} from 'zustand';
import {SalonFeed, useSalonStore} from '../store/salonStore';

const BEHIND_MS = 500;

type Props = {children: ReactNode};

/**
 * A covered screen hears of the salon's changes a little late, or as soon as it
 * is uncovered, so that a tap waits only for the screen in front.
 */
function ScreenFeed({children}: Props) {
  const navigation = useNavigation();
  const [late] = useState(() => createStore(useSalonStore.getState));
  const [feed] = useState({...late, getState: useSalonStore.getState});

  useEffect(() => {
    const tell = () => late.setState(useSalonStore.getState(), true);
    const tellLater = debounce(tell, BEHIND_MS);
    const stops = [
      navigation.addListener('focus', tell),
      useSalonStore.subscribe(() =>
        navigation.isFocused() ? tell() : tellLater(),
      ),
      tellLater.cancel,
    ];
    tell();
    return () => stops.forEach(stop => stop());
  }, [navigation, late]);

  return <SalonFeed value={feed}>{children}</SalonFeed>;
}

export const withScreenFeed = ({children}: Props) => (
  <ScreenFeed>{children}</ScreenFeed>
);
