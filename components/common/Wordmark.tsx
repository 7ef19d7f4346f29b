import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import Svg, {Path} from 'react-native-svg';
import {displayName} from '../../app.json';
import {layoutStyles} from '../../stylesheets/layout';
import {useTheme} from '../../stylesheets/theme-context';
import {FONTS} from '../../stylesheets/typography';
import {AppText} from './AppText';

export function Wordmark(): ReactElement {
  const {colors} = useTheme();
  return (
    <View style={layoutStyles.row}>
      <Svg
        width={30}
        height={30}
        viewBox="0 0 32 32"
        fill="none"
        strokeWidth={2.6}
        strokeLinecap="round"
        strokeLinejoin="round"
      >
        <Path d="M6.04 26.36A13 13 0 0 1 21.49 6.22" stroke={colors.onBrand} />
        <Path
          d="M27.78 12.51A13 13 0 0 1 25.96 26.36"
          stroke={colors.redline}
        />
        <Path d="M9.5 22l4-5.5 3.5 3 6-9" stroke={colors.onBrand} />
      </Svg>
      <AppText color="onBrand" allowFontScaling={false} style={styles.name}>
        {displayName}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  // The padding keeps Android from clipping the last italic letter.
  name: {
    fontFamily: FONTS.wordmark,
    fontSize: 24,
    lineHeight: 30,
    paddingRight: 2,
  },
});
