import type {RoutedWorkout} from '@stridekin/core/workout/routed';
import {narrowedTo, type CardContent} from '@stridekin/core/workout/shareCard';
import {useImperativeHandle, useRef, type Ref} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {useDevice} from '../../contexts/DeviceContext';
import type {LocalFile} from '../../device/files';
import {useSize} from '../../hooks/useSize';
import {colors, radius, shadow} from '../../theme';
import {CARD_HEIGHTS_PX, CARD_WIDTH_PX, type Design} from './design';
import {ShareCard} from './ShareCard';
import {isOverlay, TEMPLATES} from './templates';
import {useCardContent} from './useCardContent';

export interface CardCamera {
  capture(): Promise<LocalFile>;
}

interface CardPreviewProps {
  routed: RoutedWorkout;
  design: Design;
  ref: Ref<CardCamera>;
}

function describe(content: CardContent, {template, shown}: Design): string {
  const {title, date, stats, lines} = narrowedTo(shown, content);
  const parts = [
    title,
    date,
    ...stats.map(({figure, unit = ''}) => `${figure} ${unit}`.trim()),
    lines.length > 0 && 'route',
  ];
  return `${TEMPLATES[template].name} preview: ${parts.filter(Boolean).join(', ')}`;
}

/** Shows the card as large as its parent allows, and makes the image of it. */
export function CardPreview({routed, design, ref}: CardPreviewProps) {
  const {captureView} = useDevice();
  const content = useCardContent(routed, design);
  const room = useSize();
  const original = useRef<View>(null);
  const heightPx = CARD_HEIGHTS_PX[design.shape];
  const width = Math.min(room.width, (room.height * CARD_WIDTH_PX) / heightPx);

  useImperativeHandle(ref, () => ({
    capture() {
      const {type, date} = routed.workout;
      const format = design.photo && isOverlay(design.template) ? 'jpg' : 'png';
      const name = `stridekin-${type}-${date}.${format}`;
      const widthPx = CARD_WIDTH_PX;
      return captureView(original, {name, format, widthPx, heightPx});
    },
  }));

  return (
    <View onLayout={room.onLayout} style={styles.room}>
      {/* Drawn pixel for pixel, since an enlarged preview would be blurred. */}
      <View style={styles.offScreen}>
        <ShareCard
          ref={original}
          content={content}
          design={design}
          width={CARD_WIDTH_PX / PixelRatio.get()}
        />
      </View>
      {width > 0 && (
        <View
          accessible
          role="img"
          aria-label={describe(content, design)}
          style={styles.preview}>
          <ShareCard content={content} design={design} width={width} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  room: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  offScreen: {position: 'absolute', top: 0, left: -4 * CARD_WIDTH_PX},
  preview: {
    position: 'absolute',
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.muted,
    ...shadow,
  },
});
