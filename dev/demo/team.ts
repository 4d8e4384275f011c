import type { User } from '@mizan/domain/api/users';
import { commit, createContext, type Context } from '../../server/src/context';
import { createCompany } from '../../server/src/features/companies/createCompany';
import type { Services } from '../../server/src/services';
import { createRandom, type Random } from '../random';
import { commands } from './commands';
import { tradingDaysBefore } from './shopHours';

export const demoEmails = {
  owner: 'owner@example.com',
  manager: 'manager@example.com',
  cashier: 'cashier@example.com',
  support: 'support@example.com',
};

export const DAYS_OF_TRADING = 70;

export interface Demo {
  services: Services;
  random: Random;
  owner: User;
  manager: User;
  cashier: User;
  mainBranchId: string;
  secondBranchId: string;
  /** Runs one of the product's own commands as that user, at that time in the past. */
  act<Result>(user: User, daysAgo: number, command: (context: Context) => Result): Result;
  /** Keeps a command for the close of that day, so that its record is numbered in date order. */
  plan(user: User, daysAgo: number, command: (context: Context) => void): void;
  runPlansFor(daysAgo: number): void;
}

export function foundDemoCompany(services: Services): Demo {
  const start = services.clock();
  const at = (daysAgo: number): Services => ({
    ...services,
    clock: () => tradingDaysBefore(start, daysAgo),
  });
  const act: Demo['act'] = (user, daysAgo, command) => {
    const context = createContext(at(daysAgo), user.id);
    return commit(services, context, () => command(context));
  };

  const plans = new Map<number, (() => void)[]>();
  const plan: Demo['plan'] = (user, daysAgo, command) => {
    plans.set(daysAgo, [...(plans.get(daysAgo) ?? []), () => act(user, daysAgo, command)]);
  };

  const owner = createCompany(at(DAYS_OF_TRADING), demoEmails.owner, {
    name: 'محامص وتمور النخلة',
    branchName: 'الفرع الرئيسي',
  });
  const [mainBranchId = ''] = owner.branchIds;

  return act(owner, DAYS_OF_TRADING, (context) => {
    const secondBranchId = commands.addBranch(context, { name: 'فرع العليا' }).id;
    const branchIds = [mainBranchId];
    const manager = commands.inviteUser(context, {
      email: demoEmails.manager,
      displayName: 'مدير الفرع',
      role: 'manager',
      branchIds,
    });
    const cashier = commands.inviteUser(context, {
      email: demoEmails.cashier,
      displayName: 'أمين الصندوق',
      role: 'staff',
      branchIds,
    });
    return {
      services,
      random: createRandom(1),
      owner,
      manager,
      cashier,
      mainBranchId,
      secondBranchId,
      act,
      plan,
      runPlansFor: (daysAgo) => plans.get(daysAgo)?.forEach((run) => run()),
    };
  });
}
