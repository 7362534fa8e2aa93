import Svg, { Path, Rect } from 'react-native-svg';
import mark from '../../../assets/mark.json';

/** A wallet under a mortarboard. The app's icons are drawn from the same file. */
export function Logo({ size }: { size: number }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 100 100">
      <Rect width={100} height={100} rx={24} fill={mark.ground} />
      <Path d={mark.path} fill={mark.ink} />
    </Svg>
  );
}
