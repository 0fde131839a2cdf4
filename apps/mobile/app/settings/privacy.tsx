import { PRIVACY_SECTIONS } from '../../src/components/settings/privacy-sections';
import { PrivacyItem } from '../../src/components/settings/PrivacyItem';
import { ListGroup } from '../../src/components/ui/ListGroup';
import { Screen } from '../../src/components/ui/Screen';
import { ScreenHeader } from '../../src/components/ui/ScreenHeader';
import { ScreenScrollView } from '../../src/components/ui/ScreenScrollView';
import { SheetHeader } from '../../src/components/ui/SheetHeader';

export default function PrivacyScreen() {
  return (
    <Screen>
      <ScreenHeader title="Privacy" />
      <ScreenScrollView>
        <SheetHeader
          title="Your sky is yours alone"
          subtitle="No account, no ads and no tracking. Starwend sends nothing unless you say so."
        />
        {PRIVACY_SECTIONS.map(({ title, iconColor, items }) => (
          <ListGroup key={title} title={title}>
            {items.map((item) => (
              <PrivacyItem key={item.title} {...item} iconColor={iconColor} />
            ))}
          </ListGroup>
        ))}
      </ScreenScrollView>
    </Screen>
  );
}
