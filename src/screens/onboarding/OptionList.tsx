import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon} from '../../components/Icon';
import type {Option} from '../../components/Segments';
import {Tappable} from '../../components/Tappable';
import {cardSurface, colors, radius, space} from '../../theme';

interface OptionListProps<Value> {
  label: string;
  role: 'radio' | 'checkbox';
  options: readonly Option<Value>[];
  isChosen(value: Value): boolean;
  onPress(value: Value): void;
}

export function OptionList<Value>({
  label,
  role,
  options,
  isChosen,
  onPress,
}: OptionListProps<Value>) {
  return (
    <View
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      style={styles.list}>
      {options.map(option => {
        const chosen = isChosen(option.value);
        return (
          <Tappable
            key={option.label}
            role={role}
            aria-checked={chosen}
            onPress={() => onPress(option.value)}
            style={[styles.option, chosen && styles.chosen]}>
            {option.icon && (
              <View style={styles.mark}>
                <Icon name={option.icon} />
              </View>
            )}
            <AppText variant={chosen ? 'strong' : 'body'} fill>
              {option.label}
            </AppText>
            <View style={[styles.mark, role === 'checkbox' && styles.box]}>
              {chosen && <Icon name="check" size={14} color="text" />}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: space.s},
  option: {
    ...cardSurface,
    minHeight: 54,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.m,
  },
  chosen: {backgroundColor: colors.amber},
  mark: {width: 24, height: 24, alignItems: 'center', justifyContent: 'center'},
  box: {borderWidth: 2, borderColor: colors.muted, borderRadius: radius.small},
});
