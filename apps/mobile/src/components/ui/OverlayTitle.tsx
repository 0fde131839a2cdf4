import { useEffect, useRef } from 'react';
import { AccessibilityInfo, type Text } from 'react-native';

import { AppText } from './AppText';
import { motion } from '../../theme';

export interface OverlayTitleProps {
  title: string;
}

/** The title of a sheet or a dialog. It takes the screen reader's focus once it is in view. */
export function OverlayTitle({ title }: OverlayTitleProps) {
  const titleRef = useRef<Text>(null);

  useEffect(() => {
    const timer = setTimeout(() => {
      if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent(titleRef.current, 'focus');
    }, motion.slowMs);
    return () => clearTimeout(timer);
  }, []);

  return (
    <AppText ref={titleRef} accessible role="heading" variant="title">
      {title}
    </AppText>
  );
}
