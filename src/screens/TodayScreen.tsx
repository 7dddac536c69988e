import {Screen} from '../components/common/Screen';

export default function TodayScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
