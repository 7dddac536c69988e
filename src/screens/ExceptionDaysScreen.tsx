import {Screen} from '../components/common/Screen';

export default function ExceptionDaysScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
