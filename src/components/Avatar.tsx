import {sum} from '@stridekin/core/numbers';
import {StyleSheet, View} from 'react-native';
import {avatarColors, radius} from '../theme';
import {AppText} from './AppText';

export function Avatar({name, size = 40}: {name: string; size?: number}) {
  const letters = Array.from(name.trim());
  const pick = sum(letters.map(letter => letter.charCodeAt(0)));
  const backgroundColor = avatarColors[pick % avatarColors.length];
  return (
    <View
      aria-hidden
      style={[styles.disc, {width: size, height: size, backgroundColor}]}>
      <AppText
        variant="strong"
        color="white"
        allowFontScaling={false}
        style={{fontSize: size * 0.42}}>
        {letters[0]?.toUpperCase()}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
});
