import { Screen } from '../../../components/ui/Screen';

export default function MapScreen() {
  return <Screen />;
}
