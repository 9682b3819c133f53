import type { DateTimePickerProps } from '@/shared/services/services';
import { screen } from '@testing-library/react-native';

/** The props of the open date or time picker. */
export function getPickerProps(): Partial<DateTimePickerProps> {
  let element = screen.getByTestId('dateTimePicker');
  while (element.parent && !('onConfirm' in element.props)) element = element.parent;
  return element.props;
}
