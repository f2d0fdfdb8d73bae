import type {User} from '@stridekin/core/api/account';
import {
  getPlanPdf,
  getReportPdf,
  PLAN_PDF_NAME,
  REPORT_PDF_NAME,
} from '@stridekin/core/api/pdf';
import {HOUR_MS} from '@stridekin/core/clock';
import {lowestTierWith, TIER_BENEFITS} from '@stridekin/core/tiers';
import type {FastifyInstance} from 'fastify';
import {upgradeNeeded} from '../../http/errors';
import {offerDownload} from '../../http/files';
import {enforceLimit, type RateLimit} from '../../http/rateLimit';
import {route} from '../../http/route';
import {planContents, reportContents} from './contents';
import {createPrinter} from './printer';

const PDFS: RateLimit = {counts: 'PDFs', most: 60, windowMs: HOUR_MS};

export default async function pdfRoutes(app: FastifyInstance) {
  const {db} = app;
  const print = createPrinter(app);

  async function admit(user: User, now: number) {
    if (!TIER_BENEFITS[user.tier].pdf) {
      const {name} = TIER_BENEFITS[lowestTierWith('pdf')];
      throw upgradeNeeded(`PDF export opens with ${name}.`);
    }
    await enforceLimit(db, PDFS, user.id, now);
  }

  route(app, getPlanPdf, async ({user, reply, now}) => {
    await admit(user, now);
    const pdf = await print(await planContents(db, user, now));
    offerDownload(reply, PLAN_PDF_NAME);
    return pdf;
  });

  route(app, getReportPdf, async ({user, query, reply, now}) => {
    await admit(user, now);
    const pdf = await print(await reportContents(db, user, query, now));
    offerDownload(reply, REPORT_PDF_NAME);
    return pdf;
  });
}
