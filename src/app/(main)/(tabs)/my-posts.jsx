import { Screen } from '../../../components/ui/Screen';

export default function MyPostsScreen() {
  return <Screen />;
}
