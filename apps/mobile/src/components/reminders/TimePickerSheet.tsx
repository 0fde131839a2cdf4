import { joinTimeOfDay, splitTimeOfDay, type TimeOfDay } from '@starwend/core';
import { useState } from 'react';

import { TimeWheels } from './TimeWheels';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { SheetHeader, type SheetHeaderProps } from '../ui/SheetHeader';

export interface TimePickerSheetProps extends SheetHeaderProps {
  value: TimeOfDay;
  /** `onClose` follows it. */
  onSelect: (time: TimeOfDay) => void;
  onClose: () => void;
}

export function TimePickerSheet({ value, onSelect, onClose, ...header }: TimePickerSheetProps) {
  const initialTime = splitTimeOfDay(value);
  const [hour, setHour] = useState(initialTime.hour);
  const [minute, setMinute] = useState(initialTime.minute);

  function confirmTime() {
    onSelect(joinTimeOfDay({ hour, minute }));
    onClose();
  }

  return (
    <Sheet
      label={header.title}
      // The sheet's pan would take vertical drags away from the wheels. Its handle still drags.
      enableContentPanningGesture={false}
      footer={<Button label="Set time" onPress={confirmTime} />}
      onClose={onClose}
    >
      <SheetHeader {...header} />
      <TimeWheels hour={hour} minute={minute} onHourChange={setHour} onMinuteChange={setMinute} />
    </Sheet>
  );
}
