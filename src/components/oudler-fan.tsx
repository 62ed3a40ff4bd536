import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg from 'react-native-svg';

import { OudlerCard } from './oudler-card';

export function OudlerFan({ width }: { width: number }): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={width} height={(width * 204) / 300} viewBox="-150 -86 300 204">
        <OudlerCard oudler="petit" transform="translate(-69 14) rotate(-22)" />
        <OudlerCard oudler="excuse" transform="translate(69 14) rotate(22)" />
        <OudlerCard oudler="twentyOne" />
      </Svg>
    </View>
  );
}
