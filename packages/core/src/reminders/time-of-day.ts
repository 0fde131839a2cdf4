import type { TimeOfDay } from '../dates';

interface TimeParts {
  /** From 0 to 23. */
  hour: number;
  minute: number;
}

export function splitTimeOfDay(time: TimeOfDay): TimeParts {
  return { hour: Number(time.slice(0, 2)), minute: Number(time.slice(3)) };
}

export function joinTimeOfDay({ hour, minute }: TimeParts): TimeOfDay {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}
