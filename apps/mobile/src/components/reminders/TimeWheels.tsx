import { LinearGradient } from 'expo-linear-gradient';
import type { Dispatch, SetStateAction } from 'react';
import { StyleSheet, View } from 'react-native';

import { PickerWheel, WHEEL_INSET, WHEEL_ROW_HEIGHT } from './PickerWheel';
import { useDeviceCalendar } from '../../providers/CalendarProvider';
import { applyOpacity, colors, radii } from '../../theme';

export interface TimeWheelsProps {
  /** From 0 to 23. */
  hour: number;
  minute: number;
  /** Takes an updater, because the hour and AM/PM wheels can both be in motion. */
  onHourChange: Dispatch<SetStateAction<number>>;
  onMinuteChange: (minute: number) => void;
}

const MINUTES = Array.from({ length: 60 }, (_, index) => String(index).padStart(2, '0'));
const HOURS_24 = MINUTES.slice(0, 24);
const HOURS_12 = Array.from({ length: 12 }, (_, index) => String(index || 12));
const DAY_PERIODS = ['AM', 'PM'];

const OPAQUE = applyOpacity(colors.surface, 0.95);
const TRANSPARENT = applyOpacity(colors.surface, 0);

/** Hour and minute wheels that follow the device's 12-hour or 24-hour clock. */
export function TimeWheels({ hour, minute, onHourChange, onMinuteChange }: TimeWheelsProps) {
  const { uses24HourClock } = useDeviceCalendar();
  const hourOptions = uses24HourClock ? HOURS_24 : HOURS_12;
  const hourCount = hourOptions.length;

  return (
    <View style={styles.wheels}>
      <View style={styles.selection} />
      <PickerWheel
        label="Hour"
        options={hourOptions}
        selectedIndex={hour % hourCount}
        onChange={(index) => onHourChange((current) => current - (current % hourCount) + index)}
      />
      <PickerWheel
        label="Minute"
        options={MINUTES}
        selectedIndex={minute}
        onChange={onMinuteChange}
      />
      {!uses24HourClock && (
        <PickerWheel
          label="AM or PM"
          options={DAY_PERIODS}
          selectedIndex={Math.floor(hour / 12)}
          onChange={(index) => onHourChange((current) => index * 12 + (current % 12))}
        />
      )}
      <View pointerEvents="none" style={styles.fades}>
        <LinearGradient colors={[OPAQUE, TRANSPARENT]} style={styles.fade} />
        <LinearGradient colors={[TRANSPARENT, OPAQUE]} style={styles.fade} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  wheels: { flexDirection: 'row', justifyContent: 'center' },
  selection: {
    position: 'absolute',
    top: WHEEL_INSET,
    left: 0,
    right: 0,
    height: WHEEL_ROW_HEIGHT,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceRaised,
  },
  fades: { ...StyleSheet.absoluteFill, justifyContent: 'space-between' },
  fade: { height: WHEEL_INSET },
});
