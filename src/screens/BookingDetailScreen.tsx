import {Screen} from '../components/common/Screen';

export default function BookingDetailScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
