import type {ReactNode} from 'react';
import {StyleSheet, View, type ViewProps} from 'react-native';
import {cardSurface, space} from '../theme';
import {Heading} from './Heading';

interface CardProps extends ViewProps {
  title?: string;
  /** Shown to the right of the title. */
  aside?: ReactNode;
}

export function Card({title, aside, style, children, ...props}: CardProps) {
  return (
    <View {...props} style={[styles.card, style]}>
      {title !== undefined && <Heading title={title} aside={aside} />}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {...cardSurface, padding: space.m, gap: space.s},
});
