import { ListGroup } from './ListGroup';
import { ListRow, type ListRowProps } from './ListRow';
import { Sheet } from './Sheet';
import { SheetHeader } from './SheetHeader';

export type MenuItem = Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'iconColor' | 'isDestructive' | 'onPress'
>;

export interface MenuSheetProps {
  title: string;
  items: MenuItem[];
  /** Choosing an item calls it before that item's `onPress`. */
  onClose: () => void;
}

export function MenuSheet({ title, items, onClose }: MenuSheetProps) {
  return (
    <Sheet label={title} onClose={onClose}>
      <SheetHeader title={title} />
      <ListGroup>
        {items.map((item) => (
          <ListRow
            key={item.title}
            {...item}
            trailingIcon={null}
            onPress={() => {
              onClose();
              item.onPress();
            }}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
