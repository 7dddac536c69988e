import {Screen} from '../components/common/Screen';

export default function ClientImportScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
