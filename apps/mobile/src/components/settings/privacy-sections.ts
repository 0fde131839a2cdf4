import Activity from 'lucide-react-native/icons/activity';
import Bell from 'lucide-react-native/icons/bell';
import BookOpen from 'lucide-react-native/icons/book-open';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';

import { colors } from '../../theme';

export const PRIVACY_SECTIONS = [
  {
    title: 'Stays on this phone',
    iconColor: colors.success,
    items: [
      {
        icon: BookOpen,
        title: 'Goals and journal',
        text: 'Your goals, notes and photo stamps are stored here. Photos are saved without their location.',
      },
      {
        icon: Bell,
        title: 'Reminders',
        text: 'Your phone schedules them. They name a checkpoint and its goal, and never show your notes.',
      },
      {
        icon: Smartphone,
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
        icon: Cloud,
        title: 'Cloud AI',
        text: "Off until you turn it on. Each time you tap Send, one goal's title, destination, dates and rhythm, and your language, go to our server and its AI provider. Notes and photos are never sent.",
      },
      {
        icon: Activity,
        title: 'Anonymous diagnostics',
        text: 'Off until you turn it on. A random ID is sent at most once a day. Erasing all data makes a new one.',
      },
      {
        icon: Share,
        title: 'Files you export',
        text: "Backups and calendar files go only where you put them. They aren't encrypted, so keep them somewhere you trust.",
      },
      {
        icon: CloudUpload,
        title: "Your phone's own backups",
        text: "If your phone backs up to iCloud, Google or a computer, that backup can include Starwend's data. You control this in system settings.",
      },
    ],
  },
];
