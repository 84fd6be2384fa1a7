import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { usePalette } from '../../theme';

const SCAFFOLD =
  'M196 170V74M226 170V74M256 170V74M190 106H262M190 138H262M190 78H262M196 170L226 138L196 106M226 138L256 106L226 78';

/** A house under scaffolding with the crew's van outside, drawn for a brand-coloured ground. */
export const SitePicture = ({ width }) => {
  const { brand, onBrand, onBrandTint, onBrandSoft, warning } = usePalette();
  return (
    <Svg aria-hidden width={width} height={width / 2} viewBox="0 0 344 172">
      <G fill={onBrandTint}>
        <Circle cx={284} cy={40} r={20} />
        <Path d="M6 170V104H40V82H78V170ZM268 170V112L300 90L332 112V170Z" />
        <Rect x={36} y={34} width={54} height={12} rx={6} />
        <Rect x={58} y={22} width={44} height={12} rx={6} />
      </G>
      <Path d="M112 170V80L172 32L232 80V170Z" fill={onBrand} />
      <G fill="none" strokeLinecap="round" strokeLinejoin="round">
        <Path d="M102 82L172 25L242 82" stroke={onBrandSoft} strokeWidth={8} />
        <Path d="M134 88H166M148 102H182" stroke={brand} strokeWidth={8} />
        <Path d={SCAFFOLD} stroke={warning} strokeWidth={3} />
        <Path d="M2 170H342" stroke={onBrandSoft} strokeWidth={3} />
      </G>
      <Path
        d="M146 170V128A4 4 0 0 1 150 124H170A4 4 0 0 1 174 128V170Z"
        fill={brand}
      />
      <Path
        d="M22 160V130A6 6 0 0 1 28 124H76L90 140L100 144V160Z"
        fill={onBrandSoft}
      />
      <Path d="M64 130H73L82 141H64Z" fill={brand} />
      <Path
        d="M26 118H70M34 118V124M62 118V124"
        stroke={warning}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <G fill={brand} stroke={onBrand} strokeWidth={3}>
        <Circle cx={40} cy={161} r={7} />
        <Circle cx={84} cy={161} r={7} />
      </G>
    </Svg>
  );
};
