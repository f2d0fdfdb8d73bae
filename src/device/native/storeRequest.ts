import {PRODUCT_IDS, tierOfProduct} from '@stridekin/core/billing/products';
import type {PaidTier} from '@stridekin/core/tiers';
import {Platform} from 'react-native';
import {
  fetchProducts,
  getAvailablePurchases,
  type RequestSubscriptionAndroidProps,
  type RequestSubscriptionPropsByPlatforms,
} from 'react-native-iap';

async function playOfferToken(sku: string): Promise<string> {
  const [product] = (await fetchProducts({skus: [sku], type: 'subs'})) ?? [];
  const token = product?.subscriptionOffers?.[0]?.offerTokenAndroid;
  if (!token) {
    throw new Error(`Google Play has no offer for ${sku}.`);
  }
  return token;
}

/** Unless it is told what to replace, Play bills for Lite and Pro together. */
async function playReplacement(
  tier: PaidTier,
): Promise<Partial<RequestSubscriptionAndroidProps>> {
  const owned = await getAvailablePurchases();
  const current = owned.find(({productId, purchaseState}) => {
    const ownedTier = tierOfProduct(productId);
    return ownedTier && ownedTier !== tier && purchaseState === 'purchased';
  });
  if (!current) {
    return {};
  }
  return {
    purchaseToken: current.purchaseToken,
    subscriptionProductReplacementParams: {
      oldProductId: current.productId,
      // Both apply at once: Pro costs the difference, and Lite lasts longer.
      replacementMode:
        tier === 'pro' ? 'charge-prorated-price' : 'with-time-proration',
    },
  };
}

/** What to ask this phone's store for, bound to the athlete's account. */
export async function storeRequest(
  tier: PaidTier,
  userId: string,
): Promise<RequestSubscriptionPropsByPlatforms> {
  const sku = PRODUCT_IDS[tier];
  if (Platform.OS === 'ios') {
    return {apple: {sku, appAccountToken: userId}};
  }
  return {
    google: {
      skus: [sku],
      obfuscatedAccountId: userId,
      subscriptionOffers: [{sku, offerToken: await playOfferToken(sku)}],
      ...(await playReplacement(tier)),
    },
  };
}
