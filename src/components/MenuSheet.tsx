import { type FC, useRef } from 'react';
import { Platform, ScrollView } from 'react-native';
import ListRow, { type ListRowProps } from './ListRow';
import Sheet, { type SheetProps } from './Sheet';

export interface MenuAction extends ListRowProps {
  onPress(): void;
}

interface MenuSheetProps extends Omit<SheetProps, 'onDismiss'> {
  actions: MenuAction[];
}

const MenuSheet: FC<MenuSheetProps> = ({ actions, ...sheetProps }) => {
  const deferredActionRef = useRef<MenuAction | null>(null);

  const handleSelect = (action: MenuAction): void => {
    sheetProps.onClose();
    // iOS cannot present a dialog, picker or share sheet while this modal is still closing.
    if (Platform.OS === 'ios') {
      deferredActionRef.current = action;
    } else {
      action.onPress();
    }
  };

  const handleDismiss = (): void => {
    deferredActionRef.current?.onPress();
    deferredActionRef.current = null;
  };

  return (
    <Sheet {...sheetProps} onDismiss={handleDismiss}>
      <ScrollView>
        {actions.map(action => (
          <ListRow
            key={action.title}
            trailing={null}
            {...action}
            onPress={() => handleSelect(action)}
          />
        ))}
      </ScrollView>
    </Sheet>
  );
};

export default MenuSheet;
