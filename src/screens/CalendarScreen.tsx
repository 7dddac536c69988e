import {Screen} from '../components/common/Screen';

export default function CalendarScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
