import {Screen} from '../components/common/Screen';

export default function BookingSettingsScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
