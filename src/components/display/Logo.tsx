import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { getContentColor, useTheme, type ContentColor } from '../../constants';

const LOGO_PATH =
  'M45 1.7a6 6 0 0 1 6 0l16.5 9.6a6 6 0 0 1 3 5.2v19a6 6 0 0 1-3 5.2L55 48v9h9a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2h-9v7h12a2 2 0 0 1 2 2v6a2 2 0 0 1-2 2H55v4a7 7 0 0 1-14 0V48l-12.5-7.3a6 6 0 0 1-3-5.2v-19a6 6 0 0 1 3-5.2zM48 16a10 10 0 1 0 0 20 10 10 0 0 0 0-20z';

export function Logo({
  size = 72,
  tone = 'onBrand',
}: {
  size?: number;
  tone?: ContentColor;
}): ReactElement {
  const theme = useTheme();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 96 96">
        <Path
          d={LOGO_PATH}
          fill={getContentColor(theme, tone)}
          fillRule="evenodd"
          transform="rotate(45 48 48)"
        />
      </Svg>
    </View>
  );
}
