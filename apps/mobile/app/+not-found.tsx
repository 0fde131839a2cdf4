import { NotFoundState } from '../src/components/ui/NotFoundState';
import { Screen } from '../src/components/ui/Screen';

export default function NotFoundScreen() {
  return (
    <Screen>
      <NotFoundState
        title="Nothing out here"
        message="This link doesn't lead anywhere in Starwend."
      />
    </Screen>
  );
}
