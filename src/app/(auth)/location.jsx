import { Screen } from '../../components/ui/Screen';

export default function LocationScreen() {
  return <Screen />;
}
