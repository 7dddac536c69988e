import {Screen} from '../components/common/Screen';

export default function BookingListScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
