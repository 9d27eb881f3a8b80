import { IconButton } from './button';
import { ChevronLeftIcon, ChevronRightIcon } from './icons';
import { Row } from './layout';
import { Text } from './text';

interface Step {
  label: string;
  onPress: () => void;
  disabled?: boolean;
}

export const Pager = ({ title, previous, next }: { title: string; previous: Step; next: Step }) => (
  <Row gap="xs" apart>
    <IconButton icon={ChevronLeftIcon} {...previous} />
    <Text kind="strong" heading={2} aria-live="polite" centred>
      {title}
    </Text>
    <IconButton icon={ChevronRightIcon} {...next} />
  </Row>
);
