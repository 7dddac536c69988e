import type {MaterialDesignIconsIconName} from '@react-native-vector-icons/material-design-icons/static';

export type IconName = MaterialDesignIconsIconName;
