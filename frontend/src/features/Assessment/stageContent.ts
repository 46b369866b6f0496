import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Compass from 'lucide-react-native/icons/compass';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import PenLine from 'lucide-react-native/icons/pen-line';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import Sprout from 'lucide-react-native/icons/sprout';

import type { AssessmentStage } from '../../domain/assessmentStage';

export const FAILURE_MESSAGE = "Couldn't write your report. Your answers are saved.";

export interface StageContent {
  icon: LucideIcon;
  card: { title: string; message: string; actionLabel: string };
  tile: { title: string; message: string };
}

/** The text of Home's card and tile. `unread` is the idle stage with a report not yet opened. */
export const STAGE_CONTENT: Record<AssessmentStage | 'unread', StageContent> = {
  idle: {
    icon: Compass,
    card: {
      title: 'Find your next step',
      message: 'Fifteen minutes in your own words. An honest report. Then one small thing a day.',
      actionLabel: 'Start assessment',
    },
    tile: { title: 'New assessment', message: '15 minutes, whenever life shifts.' },
  },
  draft: {
    icon: PenLine,
    card: {
      title: 'Carry on when ready',
      message: 'Your answers are saved here.',
      actionLabel: 'Resume',
    },
    tile: { title: 'New assessment', message: 'Resume where you left off.' },
  },
  writing: {
    icon: Sprout,
    card: {
      title: 'Wren is writing your report',
      message: "It will be here when it's ready.",
      actionLabel: 'See progress',
    },
    tile: { title: 'New assessment', message: 'Wren is writing your report.' },
  },
  failed: {
    icon: CircleAlert,
    card: { title: 'One more try', message: FAILURE_MESSAGE, actionLabel: 'Open assessment' },
    tile: { title: 'New assessment', message: FAILURE_MESSAGE },
  },
  flagged: {
    icon: HeartHandshake,
    card: {
      title: 'Support comes first',
      message: 'Your answers are saved. Come back to them whenever you are ready.',
      actionLabel: 'See support',
    },
    tile: { title: 'New assessment', message: 'Support comes first. Your answers are saved.' },
  },
  unread: {
    icon: ScrollText,
    card: {
      title: 'Your report is ready',
      message: "What's working, what you're avoiding, and where to begin.",
      actionLabel: 'Read my report',
    },
    tile: { title: 'Your new report', message: 'It is ready to read.' },
  },
};
