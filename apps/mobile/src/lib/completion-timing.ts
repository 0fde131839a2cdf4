/** The time for the sheet to close and for the checkpoint to scroll into view. */
const LEAD_IN_MS = 300;
const TRAVEL_MS = 700;
const OVERSHOOT_MS = 160;
const SETTLE_MS = 540;

/** The animation and its sound, haptic and toast share this schedule. */
export const completionTiming = {
  travelStartMs: LEAD_IN_MS,
  arrivalMs: LEAD_IN_MS + TRAVEL_MS,
  /** Just after the marker appears, so that output latency puts the tone at its peak size. */
  feedbackMs: LEAD_IN_MS + TRAVEL_MS + OVERSHOOT_MS / 4,
  endMs: LEAD_IN_MS + TRAVEL_MS + OVERSHOOT_MS + SETTLE_MS,
  overshootMs: OVERSHOOT_MS,
  settleMs: SETTLE_MS,
  toneIntervalMs: 230,
};
