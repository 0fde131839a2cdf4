import { countCharacters } from '@starwend/core';

import { AppText, type AppTextProps } from '../ui/AppText';

export interface GoalTitleProps extends Pick<AppTextProps, 'align'> {
  title: string;
}

/** At display size, a longer title would push the path off a small screen. */
const MAX_DISPLAY_LENGTH = 40;

export function GoalTitle({ title, align }: GoalTitleProps) {
  const variant = countCharacters(title) > MAX_DISPLAY_LENGTH ? 'title' : 'display';

  return (
    <AppText role="heading" variant={variant} align={align}>
      {title}
    </AppText>
  );
}
