import {Screen} from '../components/common/Screen';

export default function TeamScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
