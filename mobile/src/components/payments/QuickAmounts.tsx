import { toDecimal } from '@school-wallet/contract';
import { Segments } from '@/components/common';

interface Props {
  amounts: number[];
  /** What the amount field now holds, in pesewas. */
  value: number | undefined;
  onPick: (typed: string) => void;
}

export function QuickAmounts({ amounts, value, onPick }: Props) {
  if (amounts.length === 0) return null;
  const options = amounts.map((minor) => ({
    value: minor,
    label: `GHS ${toDecimal(minor).replace('.00', '')}`,
  }));
  return (
    <Segments
      label="Quick choices"
      options={options}
      value={value}
      onChange={(minor) => onPick(toDecimal(minor))}
    />
  );
}
