import { Screen } from '../../components/ui/Screen';

export default function NameScreen() {
  return <Screen />;
}
