import type { Services } from '../../server/src/services';
import { bankTheTakings } from './banking';
import { stockTheShelves } from './catalogue';
import { fillInCompanyDetails } from './companyDetails';
import { closeTheDrawers, countTheShelves } from './counting';
import { carryOldDebts, payExpenses } from './money';
import { readOldNotifications } from './notifications';
import { buyFromSuppliers } from './purchases';
import { takeReturnsAndVoid } from './returns';
import { sellAndCollect } from './sales';
import { sendDatesToSecondBranch } from './stock';
import { foundDemoCompany } from './team';
import { workTogether } from './teamwork';
import { runTheWebsite } from './website';

/** Ten weeks in the life of a two-branch shop, made with the product's own commands. */
export function createDemoCompany(services: Services): void {
  services.db.transaction(() => {
    const demo = foundDemoCompany(services);
    fillInCompanyDetails(demo);
    const catalogue = stockTheShelves(demo);
    sellAndCollect(demo, catalogue);
    carryOldDebts(demo);
    payExpenses(demo);
    buyFromSuppliers(demo, catalogue);
    takeReturnsAndVoid(demo);
    sendDatesToSecondBranch(demo, catalogue);
    workTogether(demo);
    runTheWebsite(demo);
    bankTheTakings(demo);
    countTheShelves(demo, catalogue);
    closeTheDrawers(demo);
    readOldNotifications(demo);
  });
}
