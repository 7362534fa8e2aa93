import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { useColors } from '@/hooks/common/theme';
import mark from '../../../assets/mark.json';

/** A wallet under a mortarboard. The app's icons are drawn from the same shapes. */
export function Logo({ size }: { size: number }) {
  const colors = useColors();
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={colors.primaryFill} />
      <Path d={mark.path} fill={colors.onFill} fillRule="evenodd" />
      <Circle {...mark.clasp} fill={colors.onFill} />
    </Svg>
  );
}
