import { commands } from './commands';
import { DAYS_OF_TRADING, type Demo } from './team';

export function fillInCompanyDetails(demo: Demo): void {
  demo.act(demo.owner, DAYS_OF_TRADING, (context) =>
    commands.changeCompany(context, {
      legalName: 'مؤسسة محامص وتمور النخلة التجارية',
      vatNumber: '300000000000003',
      registrationNumber: '1010000000',
      address: {
        buildingNumber: '2322',
        street: 'طريق الملك عبدالعزيز',
        district: 'المربع',
        city: 'الرياض',
        postcode: '12613',
      },
    }),
  );
}
