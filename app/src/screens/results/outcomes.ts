import type { WorkedQuestion } from '@ankpath/core/contract/results';
import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import Gift from 'lucide-react-native/icons/gift';
import Minus from 'lucide-react-native/icons/minus';
import Pencil from 'lucide-react-native/icons/pencil';
import X from 'lucide-react-native/icons/x';
import type { Tone } from '../../theme';

export type ShownOutcome = WorkedQuestion['outcome'];

export const OUTCOME_STYLES: Record<ShownOutcome, { tone: Tone; icon: LucideIcon }> = {
  correct: { tone: 'right', icon: Check },
  wrong: { tone: 'wrong', icon: X },
  blank: { tone: 'neutral', icon: Minus },
  dropped: { tone: 'teal', icon: Gift },
  answered: { tone: 'info', icon: Pencil },
};
