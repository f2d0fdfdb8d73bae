import {StyleSheet, View} from 'react-native';
import {AppText} from './AppText';
import {IconButton} from './IconButton';
import {Inline} from './Inline';

interface PagerProps {
  title: string;
  subtitle?: string;
  /** What is paged through, as in "Previous week". */
  unit: string;
  onStep(direction: -1 | 1): void;
  isFirst?: boolean;
  isLast?: boolean;
}

/** A title between arrows that step through weeks, months or years. */
export function Pager({
  title,
  subtitle,
  unit,
  onStep,
  isFirst,
  isLast,
}: PagerProps) {
  return (
    <Inline>
      <IconButton
        icon="angle-left"
        label={`Previous ${unit}`}
        disabled={isFirst}
        onPress={() => onStep(-1)}
      />
      <View style={styles.titles}>
        <AppText role="heading" variant="strong" center>
          {title}
        </AppText>
        {!!subtitle && (
          <AppText variant="caption" center>
            {subtitle}
          </AppText>
        )}
      </View>
      <IconButton
        icon="angle-right"
        label={`Next ${unit}`}
        disabled={isLast}
        onPress={() => onStep(1)}
      />
    </Inline>
  );
}

const styles = StyleSheet.create({
  titles: {flex: 1},
});
