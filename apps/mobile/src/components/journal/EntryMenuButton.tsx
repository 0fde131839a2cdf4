import { View, type ViewStyle } from 'react-native';

import { IconButton } from '../ui/IconButton';

export interface EntryMenuButtonProps {
  /** The entry's formatted time, which tells the buttons of a list apart. */
  timestamp: string;
  onPress: () => void;
  style: ViewStyle;
}

export function EntryMenuButton({ timestamp, onPress, style }: EntryMenuButtonProps) {
  return (
    <View style={style}>
      <IconButton
        label={`Options for entry of ${timestamp}`}
        icon="ellipsis"
        variant="plain"
        onPress={onPress}
      />
    </View>
  );
}
