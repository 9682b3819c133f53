import { Text, type TextProps } from './Text';

interface QuantityProps {
  value: string;
  unit: string;
  variant?: TextProps['variant'];
}

/** A prominent figure followed by a muted unit, such as "204 kcal". */
export function Quantity({ value, unit, variant = 'label' }: QuantityProps) {
  return (
    <Text variant={variant} weight="semibold">
      {value}
      <Text variant="caption" color="textMuted">{` ${unit}`}</Text>
    </Text>
  );
}
