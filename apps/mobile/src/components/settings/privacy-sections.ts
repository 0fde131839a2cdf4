import { colors } from '../../theme';

export const PRIVACY_SECTIONS = [
  {
    title: 'Stays on this phone',
    iconColor: colors.success,
    items: [
      {
        icon: 'book-open',
        title: 'Goals and journal',
        text: 'Your goals, notes and photo stamps are stored here. Photos are saved without their location.',
      },
      {
        icon: 'bell',
        title: 'Reminders',
        text: 'Your phone schedules them. They name a checkpoint and its goal, and never show your notes.',
      },
      {
        icon: 'smartphone',
        title: 'On-device planning',
        text: 'On phones that support it, a plan is drafted without sending anything.',
      },
    ],
  },
  {
    title: 'Can leave this phone',
    iconColor: colors.info,
    items: [
      {
        icon: 'cloud',
        title: 'Cloud AI',
        text: "Off until you turn it on. Each time you tap Send, one goal's title, destination, dates and rhythm, and your language, go to our server and its AI provider. Notes and photos are never sent.",
      },
      {
        icon: 'activity',
        title: 'Anonymous diagnostics',
        text: 'Off until you turn it on. A random ID is sent at most once a day. Erasing all data makes a new one.',
      },
      {
        icon: 'share',
        title: 'Files you export',
        text: "Backups and calendar files go only where you put them. They aren't encrypted, so keep them somewhere you trust.",
      },
      {
        icon: 'cloud-upload',
        title: "Your phone's own backups",
        text: "If your phone backs up to iCloud, Google or a computer, that backup can include Starwend's data. You control this in system settings.",
      },
    ],
  },
] as const;
