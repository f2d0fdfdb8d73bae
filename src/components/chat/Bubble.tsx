import type {PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {cardSurface, colors, space} from '../../theme';
import {AppText} from '../AppText';

type BubbleProps = PropsWithChildren<{text?: string; isOwn?: boolean}>;

/** A chat message. Its children go under the text. */
export function Bubble({text, isOwn, children}: BubbleProps) {
  return (
    <View style={[styles.bubble, isOwn && styles.own]}>
      {!!text && (
        <AppText selectable color={isOwn ? 'white' : 'text'}>
          {text}
        </AppText>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bubble: {
    ...cardSurface,
    maxWidth: '88%',
    alignSelf: 'flex-start',
    padding: space.m,
    gap: 2,
  },
  own: {alignSelf: 'flex-end', backgroundColor: colors.navy},
});
