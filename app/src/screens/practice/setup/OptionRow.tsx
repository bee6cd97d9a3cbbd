import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { joinDetails } from '../../../utils/joinDetails';
import { describeMastery, describeQuestionCount } from '../topicText';
import type { SetupOption } from './setupOptions';

interface OptionRowProps {
  option: SetupOption;
  note?: string;
  isSelected: boolean;
  onPress: () => void;
}

export function OptionRow({ option, note, isSelected, onPress }: OptionRowProps): ReactElement {
  return (
    <ListRow
      role="radio"
      aria-checked={isSelected}
      leading={
        <Icon icon={isSelected ? CircleCheck : Circle} color={isSelected ? 'text' : 'textMuted'} />
      }
      title={option.name}
      subtitle={joinDetails(
        describeQuestionCount(option.questionCount),
        describeMastery(option),
        note,
      )}
      showChevron={false}
      onPress={onPress}
    />
  );
}
