import {Screen} from '../components/common/Screen';

export default function OpeningHoursScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
