import {listAds} from '@stridekin/core/api/ads';
import {TIER_BENEFITS} from '@stridekin/core/tiers';
import type {FastifyInstance} from 'fastify';
import {route} from '../../http/route';
import {HOUSE_ADS} from './houseAds';
import {operatorAds} from './operatorAds';

export default async function adRoutes(app: FastifyInstance) {
  route(app, listAds, async ({user}) => {
    if (TIER_BENEFITS[user.tier].adFree) {
      return {items: []};
    }
    const ads = await operatorAds(app.db);
    return {items: ads.length > 0 ? ads : HOUSE_ADS};
  });
}
