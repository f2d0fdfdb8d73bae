import {narrowedTo, type CardContent} from '@stridekin/core/workout/shareCard';
import type {Ref} from 'react';
import {Image, StyleSheet, View} from 'react-native';
import {CanvasContext} from './art/canvas';
import {Wash} from './art/layout';
import {CARD_HEIGHTS_PX, CARD_WIDTH_PX, type Design} from './design';
import {isOverlay, TEMPLATES} from './templates';

interface ShareCardProps {
  content: CardContent;
  design: Design;
  width: number;
  ref?: Ref<View>;
}

/** The same picture at any width: thumbnail, preview or the image to save. */
export function ShareCard({content, design, width, ref}: ShareCardProps) {
  const {template, shape, shown, photo} = design;
  const {Art, shade} = TEMPLATES[template];
  const px = (pixels: number) => (pixels * width) / CARD_WIDTH_PX;
  const canvas = {...narrowedTo(shown, content), isTall: shape === 'tall', px};
  return (
    <View
      ref={ref}
      aria-hidden
      collapsable={false}
      style={[styles.card, {width, height: px(CARD_HEIGHTS_PX[shape])}]}>
      {photo && isOverlay(template) && (
        <>
          {/* Android would start its fade-in only when the card is captured. */}
          <Image
            fadeDuration={0}
            source={{uri: photo.uri}}
            style={StyleSheet.absoluteFill}
          />
          {shade && <Wash colors={shade} />}
        </>
      )}
      <CanvasContext value={canvas}>
        <Art />
      </CanvasContext>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {overflow: 'hidden'},
});
