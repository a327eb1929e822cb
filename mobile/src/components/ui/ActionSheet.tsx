import { Platform } from 'react-native';
import type { MenuAction } from '../../types/ui';
import { Card } from './Card';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

type Props = Readonly<{ title: string; actions: readonly MenuAction[]; onClose: () => void }>;

// iOS drops a dialog, picker or share sheet that is presented while a modal is being dismissed.
const IOS_DISMISSAL_MS = 150;

export function ActionSheet({ title, actions, onClose }: Props) {
  function handleSelect({ onPress }: MenuAction) {
    onClose();
    if (Platform.OS === 'ios') setTimeout(onPress, IOS_DISMISSAL_MS);
    else onPress();
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <Card>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            {...action}
            trailingIcon={null}
            onPress={() => handleSelect(action)}
          />
        ))}
      </Card>
    </Sheet>
  );
}
