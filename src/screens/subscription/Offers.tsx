import type {PaidTier, Tier} from '@stridekin/core/tiers';
import {StyleSheet, View} from 'react-native';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {Inline} from '../../components/Inline';
import {Tappable} from '../../components/Tappable';
import type {Product} from '../../device/billing';
import {cardSurface, colors, space} from '../../theme';
import {tierName} from './wording';

const ICONS: Record<PaidTier, IconName> = {lite: 'feather-alt', pro: 'crown'};

interface OffersProps {
  products: Product[];
  chosen: Tier;
  onChoose(tier: PaidTier): void;
}

export function Offers({products, chosen, onChoose}: OffersProps) {
  return (
    <View role="radiogroup" aria-label="Tier" style={styles.offers}>
      {products.map(({tier, price}) => {
        const isChosen = tier === chosen;
        const ink = isChosen ? 'white' : 'navy';
        return (
          <Tappable
            key={tier}
            role="radio"
            aria-checked={isChosen}
            aria-label={`${tierName(tier)}, ${price} a month`}
            onPress={() => onChoose(tier)}
            style={[styles.offer, isChosen && styles.chosen]}>
            <Inline>
              <Icon name={ICONS[tier]} color={isChosen ? 'gold' : 'navy'} />
              <AppText variant="strong" color={ink} fill>
                {tierName(tier)}
              </AppText>
              {isChosen && <Icon name="check-circle" color={ink} />}
            </Inline>
            <AppText variant="figure" color={ink} style={styles.price}>
              {price}
            </AppText>
            <AppText variant="caption" color={ink}>
              a month
            </AppText>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  offers: {flexDirection: 'row', gap: space.m},
  offer: {...cardSurface, flex: 1, padding: space.m},
  chosen: {backgroundColor: colors.navy},
  price: {marginTop: space.s},
});
