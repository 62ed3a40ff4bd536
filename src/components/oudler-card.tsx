import type { ReactElement } from 'react';
import { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';

import type { Oudler } from '@/domain/deck';
import { FONT_FAMILIES } from '@/theme/fonts';
import { FIXED_COLORS } from '@/theme/palette';

const OUDLER_FACES: Record<Oudler, { color: string; numeral: string | null }> = {
  petit: { color: '#B3302B', numeral: '1' },
  twentyOne: { color: '#14573F', numeral: '21' },
  excuse: { color: '#24507F', numeral: null },
};

const STAR_PATH = 'M0-16 3.8-5.2 15.2-4.9 6.1 2 9.4 12.9 0 6.4-9.4 12.9-6.1 2-15.2-4.9-3.8-5.2Z';

interface OudlerSymbolProps {
  numeral: string | null;
  color: string;
  transform?: string;
}

function OudlerSymbol({ numeral, color, transform }: OudlerSymbolProps): ReactElement {
  return (
    <G transform={transform}>
      {numeral === null ? (
        <Path d={STAR_PATH} fill={color} />
      ) : (
        <SvgText
          y={11}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.serif}
          fontSize={32}
          fill={color}
        >
          {numeral}
        </SvgText>
      )}
    </G>
  );
}

/** An SVG group of 96 × 164 units, centred on the origin. */
export function OudlerCard({
  oudler,
  transform,
}: {
  oudler: Oudler;
  transform?: string;
}): ReactElement {
  const { color, numeral } = OUDLER_FACES[oudler];
  const { cardStock, cardTrim, cardInk, highlight } = FIXED_COLORS;
  return (
    <G transform={transform}>
      <Rect x={-52} y={-82} width={104} height={172} rx={14} fill={cardInk} opacity={0.05} />
      <Rect x={-49.5} y={-82.5} width={99} height={168} rx={11} fill={cardInk} opacity={0.1} />
      <Rect x={-48} y={-82} width={96} height={164} rx={10} fill={cardStock} />
      <Rect
        x={-41}
        y={-75}
        width={82}
        height={150}
        rx={5}
        fill="none"
        stroke={cardTrim}
        strokeWidth={1.2}
      />
      <Path d="M-41-48H41M-41 48H41" stroke={cardTrim} strokeWidth={1.2} />
      <Circle r={31} fill={color} />
      <Circle r={26.5} fill="none" stroke={highlight} strokeWidth={1.2} />
      <OudlerSymbol numeral={numeral} color={cardStock} />
      <OudlerSymbol numeral={numeral} color={color} transform="translate(-26 -62) scale(0.5)" />
      <OudlerSymbol
        numeral={numeral}
        color={color}
        transform="translate(26 62) rotate(180) scale(0.5)"
      />
    </G>
  );
}
