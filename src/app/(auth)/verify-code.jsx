import { Screen } from '../../components/ui/Screen';

export default function VerifyCodeScreen() {
  return <Screen />;
}
