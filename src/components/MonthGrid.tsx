import {
  datesOfMonth,
  firstOfMonth,
  weekdayOf,
  type LocalDate,
} from '@stridekin/core/calendar';
import {formatDate} from '@stridekin/core/dateText';
import {StyleSheet, View} from 'react-native';
import {colors, heatColors, radius, TOUCH_SIZE} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';
import {Tappable} from './Tappable';

export interface GridDay {
  /** Sets the shade. */
  minutes: number;
  /** What a screen reader says after the date. */
  description: string;
  icon?: IconName;
}

interface MonthGridProps {
  /** Any date in the month. */
  month: LocalDate;
  today: LocalDate;
  selected?: LocalDate;
  dayOf(date: LocalDate): GridDay;
  onSelect(date: LocalDate): void;
}

const WEEKDAY_INITIALS = ['M', 'T', 'W', 'T', 'F', 'S', 'S'];
const SHADE_STARTS_MIN = [0, 20, 40, 60];
const DARKEST_SHADE = heatColors.length - 1;
const COLUMN_PERCENT = 14.28;

function Day({date, ...grid}: MonthGridProps & {date: LocalDate}) {
  const {minutes, description, icon} = grid.dayOf(date);
  const shade = SHADE_STARTS_MIN.filter(start => minutes > start).length;
  const ink = shade === DARKEST_SHADE ? 'white' : 'text';
  return (
    <Tappable
      aria-label={`${formatDate(date, 'long')}: ${description}`}
      onPress={() => grid.onSelect(date)}
      style={[
        styles.column,
        styles.day,
        date === grid.today && styles.today,
        date === grid.selected && styles.selected,
      ]}>
      <View
        style={[
          styles.patch,
          {backgroundColor: heatColors[shade]},
          shade === 0 && date > grid.today && styles.ahead,
        ]}>
        <AppText variant="small" color={ink}>
          {formatDate(date, 'day')}
        </AppText>
        {icon && <Icon name={icon} size={10} color={ink} />}
      </View>
    </Tappable>
  );
}

export function MonthGrid(props: MonthGridProps) {
  const daysBefore = weekdayOf(firstOfMonth(props.month)) - 1;
  return (
    <View style={styles.grid}>
      {WEEKDAY_INITIALS.map((initial, index) => (
        <AppText
          key={index}
          aria-hidden
          variant="caption"
          center
          style={styles.column}>
          {initial}
        </AppText>
      ))}
      <View style={{width: `${daysBefore * COLUMN_PERCENT}%`}} />
      {datesOfMonth(props.month).map(date => (
        <Day key={date} date={date} {...props} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {flexDirection: 'row', flexWrap: 'wrap'},
  column: {width: `${COLUMN_PERCENT}%`},
  day: {
    minHeight: TOUCH_SIZE,
    padding: 1,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.small + 3,
  },
  today: {borderColor: colors.orange},
  selected: {borderColor: colors.navy},
  patch: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.small,
  },
  ahead: {backgroundColor: colors.faint},
});
