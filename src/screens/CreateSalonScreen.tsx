import {Screen} from '../components/common/Screen';

export default function CreateSalonScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
