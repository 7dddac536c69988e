import {Screen} from '../components/common/Screen';

export default function ServicesScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
