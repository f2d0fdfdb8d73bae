import {COMPARISON} from '@stridekin/core/billing/comparison';
import {TIER_BENEFITS, TIERS, type Tier} from '@stridekin/core/tiers';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {Icon} from '../../components/Icon';
import {colors, radius, space} from '../../theme';

/** A phone's screen reader knows no columns, so each value names its tier. */
function Value({tier, value}: {tier: Tier; value: string | boolean}) {
  const {name} = TIER_BENEFITS[tier];
  if (typeof value === 'string') {
    return (
      <AppText
        variant="label"
        center
        aria-label={`${name}: ${value}`}
        style={styles.amount}>
        {value}
      </AppText>
    );
  }
  return (
    <View
      accessible
      role="img"
      aria-label={`${name}: ${value ? 'included' : 'not included'}`}>
      <Icon
        name={value ? 'check' : 'minus'}
        color={value ? 'green' : 'outline'}
        size={14}
      />
    </View>
  );
}

export function TierTable({highlighted}: {highlighted: Tier}) {
  const cellOf = (tier: Tier) => [
    styles.cell,
    tier === highlighted && styles.highlighted,
  ];
  return (
    <Card role="table" aria-label="What each tier has" style={styles.table}>
      <View role="row" style={styles.row}>
        <View role="columnheader" style={styles.subject}>
          <AppText variant="strong">Compare</AppText>
        </View>
        {TIERS.map(tier => (
          <View
            key={tier}
            role="columnheader"
            style={[cellOf(tier), styles.head]}>
            <AppText variant="strong" color="navy">
              {TIER_BENEFITS[tier].name}
            </AppText>
          </View>
        ))}
      </View>
      {COMPARISON.map(({label, valueIn}) => (
        <View key={label} role="row" style={[styles.row, styles.ruled]}>
          <View role="rowheader" style={styles.subject}>
            <AppText variant="caption" color="text">
              {label}
            </AppText>
          </View>
          {TIERS.map(tier => (
            <View key={tier} role="cell" style={cellOf(tier)}>
              <Value tier={tier} value={valueIn(TIER_BENEFITS[tier])} />
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  table: {gap: 0, paddingVertical: space.s},
  row: {flexDirection: 'row'},
  ruled: {borderTopWidth: 1, borderTopColor: colors.track},
  subject: {flex: 2, paddingVertical: space.s, justifyContent: 'center'},
  cell: {flex: 1, alignItems: 'center', justifyContent: 'center'},
  head: {borderTopLeftRadius: radius.small, borderTopRightRadius: radius.small},
  amount: {padding: space.xs},
  highlighted: {backgroundColor: colors.row},
});
