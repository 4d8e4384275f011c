import type { Services } from '../../server/src/services';
import { bankTheTakings } from './banking';
import { stockTheShelves } from './catalogue';
import { fillInCompanyDetails } from './companyDetails';
import { closeTheDrawers, countTheShelves } from './counting';
import { payExpenses, planOldDebts } from './money';
import { readOldNotifications } from './notifications';
import { planPurchases } from './purchases';
import { planReturnsAndVoid } from './returns';
import { sellAndCollect } from './sales';
import { sendDatesToSecondBranch } from './stock';
import { DAYS_OF_TRADING, foundDemoCompany } from './team';
import { workTogether } from './teamwork';
import { runTheWebsite } from './website';

/** Ten weeks in the life of a two-branch shop, made with the product's own commands. */
export function createDemoCompany(services: Services): void {
  services.db.transaction(() => {
    const demo = foundDemoCompany(services);
    fillInCompanyDetails(demo);
    const catalogue = stockTheShelves(demo);

    planOldDebts(demo);
    planPurchases(demo, catalogue);
    planReturnsAndVoid(demo);
    for (let daysAgo = DAYS_OF_TRADING - 1; daysAgo >= 0; daysAgo--) {
      sellAndCollect(demo, catalogue, daysAgo);
      demo.runPlansFor(daysAgo);
    }

    payExpenses(demo);
    sendDatesToSecondBranch(demo, catalogue);
    workTogether(demo);
    runTheWebsite(demo);
    bankTheTakings(demo);
    countTheShelves(demo, catalogue);
    closeTheDrawers(demo);
    readOldNotifications(demo);
  });
}
