import {Screen} from '../components/common/Screen';

export default function BookingFormScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
