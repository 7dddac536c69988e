import {Screen} from '../components/common/Screen';

export default function PublicPageScreen() {
  return <Screen title="UNBUILT">{null}</Screen>;
}
